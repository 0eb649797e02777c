import { Header } from '../../components/Header';
import { Note } from '../../components/Note';
import { Row } from '../../components/Row';
import { Screen, ScrollBody } from '../../components/Screen';
import { rulesOf } from '../../lib/model/deviceRules';
import { formatLabel } from '../../lib/text/labels';
import type { ScreenProps } from '../routes';
import { DeviceGroups } from './DeviceGroups';

export function DevicesScreen({ navigation }: ScreenProps<'Devices'>) {
  return (
    <Screen>
      <Header title="Devices" back={{ to: 'Packs', onPress: navigation.goBack }} />
      <ScrollBody>
        <Note>For a synth that is not listed, tap the nearest one and duplicate it as custom.</Note>
        <DeviceGroups>
          {device => (
            <Row
              key={device.id}
              title={device.name}
              subtitle={formatLabel(device)}
              detail={rulesOf(device).howToLoad}
              chevron
              onPress={() => navigation.navigate('DeviceMenu', { deviceId: device.id })}
            />
          )}
        </DeviceGroups>
      </ScrollBody>
    </Screen>
  );
}
