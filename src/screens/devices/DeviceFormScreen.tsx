import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CheckReport } from '../../components/CheckReport';
import { Confirm } from '../../components/Confirm';
import { Header } from '../../components/Header';
import { Note } from '../../components/Note';
import { Screen, ScrollBody } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useApp } from '../../hooks/useApp';
import { useDevice } from '../../hooks/useCatalog';
import { checkDevice } from '../../lib/export/deviceCheck';
import { deviceForm, readDeviceForm } from '../../lib/model/deviceForm';
import { sameDeviceFields } from '../../lib/model/devices';
import type { Device } from '../../lib/model/schema';
import { useNav, type ScreenProps } from '../routes';
import { Dismiss, useSheet } from '../useSheet';
import { DeviceFormFields } from './DeviceFormFields';

export function DeviceFormScreen({ route }: ScreenProps<'DeviceForm'>) {
  const source = useDevice(route.params.deviceId);
  return source ? <Form source={source} duplicate={route.params.duplicate} /> : <Dismiss />;
}

function Form({ source, duplicate }: { source: Device; duplicate: boolean }) {
  const { devices, notices } = useApp();
  const navigation = useNav();
  const { close } = useSheet();
  const [form, setForm] = useState(() => deviceForm(source));
  const { fields, errors } = readDeviceForm(form);
  const changed = !fields || !sameDeviceFields(source, fields);

  const saved = useRef(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(changed, ({ data }) => {
    Keyboard.dismiss();
    if (saved.current) navigation.dispatch(data.action);
    else setLeaving(data.action);
  });

  function save() {
    if (!fields || saved.current) return;
    if (duplicate) devices.duplicate(source, fields);
    else devices.update(source.id, fields);
    notices.show(duplicate ? 'Added under Custom' : 'Device saved');
    saved.current = true;
    close();
  }

  return (
    <>
      <Screen>
        <Header
          title={duplicate ? 'New Device' : 'Edit Device'}
          back={{ to: 'Devices', onPress: close }}
        >
          <Button once kind="plain" label="Save" disabled={!fields || !changed} onPress={save} />
        </Header>
        <ScrollBody>
          <Note>
            {duplicate
              ? `A copy of ${source.name}. Change at least one field to save it.`
              : 'Every pack that uses this device follows your changes.'}
          </Note>
          <DeviceFormFields form={form} errors={errors} onChange={setForm} />
          {fields && (
            <>
              <SectionHeader title="Device check" />
              <CheckReport {...checkDevice({ ...source, ...fields })} />
            </>
          )}
        </ScrollBody>
      </Screen>
      {leaving && (
        <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
          <Confirm
            title="Discard changes?"
            message="This device has changes that are not saved."
            confirmLabel="Discard"
            onConfirm={() => navigation.dispatch(leaving)}
            onCancel={() => setLeaving(null)}
          />
        </View>
      )}
    </>
  );
}
