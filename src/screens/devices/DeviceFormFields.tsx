import { SectionHeader } from '../../components/SectionHeader';
import { Segmented } from '../../components/Segmented';
import { TextField } from '../../components/TextField';
import type { DeviceForm, readDeviceForm } from '../../lib/model/deviceForm';
import { RANGES } from '../../lib/model/limits';
import { BIT_DEPTHS, CHANNELS, SAMPLE_RATES } from '../../lib/model/schema';
import { CHANNEL_LABELS, depthLabel, rateLabel } from '../../lib/text/labels';

interface Props {
  form: DeviceForm;
  errors: ReturnType<typeof readDeviceForm>['errors'];
  onChange(form: DeviceForm): void;
}

export function DeviceFormFields({ form, errors, onChange }: Props) {
  const typed = (field: keyof Props['errors']) => ({
    value: form[field],
    error: errors[field],
    onChangeText: (text: string) => onChange({ ...form, [field]: text }),
  });

  const count = (label: string, field: 'framesPerTable' | 'samplesPerFrame') => (
    <TextField
      label={label}
      hint={`${RANGES[field].min}–${RANGES[field].max}`}
      keyboardType="number-pad"
      {...typed(field)}
    />
  );

  const choice = <Field extends keyof DeviceForm>(
    label: string,
    field: Field,
    options: readonly DeviceForm[Field][],
    labelOf: (option: DeviceForm[Field]) => string,
  ) => (
    <>
      <SectionHeader title={label} />
      <Segmented
        {...{ label, options, labelOf }}
        value={form[field]}
        onChange={value => onChange({ ...form, [field]: value })}
      />
    </>
  );

  return (
    <>
      <TextField label="Name" autoCapitalize="words" {...typed('name')} />
      {count('Frames per table', 'framesPerTable')}
      {count('Samples per frame', 'samplesPerFrame')}
      {choice('Bit depth', 'bitDepth', BIT_DEPTHS, depthLabel)}
      {choice('Channels', 'channelsAllowed', CHANNELS, channels => CHANNEL_LABELS[channels])}
      {choice('Sample rate', 'defaultSampleRate', SAMPLE_RATES, rateLabel)}
    </>
  );
}
