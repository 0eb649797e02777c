import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { readTyped } from '../lib/text/units';
import { Note } from './Note';
import { Slider, type SliderProps } from './Slider';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { Input } from './TextField';
import { space, TARGET } from './theme';

/** A slider under its name and value. A tap on the value lets it be typed. */
export function ValueSlider(props: SliderProps) {
  const { label, value, range, unit, disabled, onChange } = props;
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const shown = unit.format(value);

  function change(next: number) {
    setTyped(null);
    setError(undefined);
    onChange(next);
  }

  function submit() {
    if (typed === null) return;
    const result = typed === shown || !typed.trim() ? { value } : readTyped(typed, unit, range);
    if (result.value === undefined) setError(result.error);
    else change(result.value);
  }

  return (
    <View>
      <View style={styles.heading}>
        <Text variant="label" tone={disabled ? 'dim' : 'text'} style={styles.label}>
          {label}
        </Text>
        {typed === null || disabled ? (
          <Tappable
            label={`Type ${label.toLowerCase()}, now ${shown}`}
            disabled={disabled}
            onPress={() => setTyped(shown)}
            style={styles.value}
          >
            <Text variant="label" tone="dim">
              {shown}
            </Text>
          </Tappable>
        ) : (
          <Input
            label={`${label} value`}
            autoFocus
            selectTextOnFocus
            keyboardType="numbers-and-punctuation"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={submit}
            onBlur={submit}
            style={[styles.value, styles.input]}
          />
        )}
      </View>
      <View style={styles.slider}>
        <Slider {...props} onChange={change} />
      </View>
      {error !== undefined && (
        <View style={styles.error}>
          <Note tone="danger">{error}</Note>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', zIndex: 1 },
  label: { flex: 1 },
  // The target is taller than the line that it stands in.
  value: { minWidth: 64, marginVertical: -12, alignItems: 'flex-end', justifyContent: 'center' },
  input: { width: 104, minHeight: TARGET, paddingHorizontal: space.m, textAlign: 'right' },
  slider: { marginHorizontal: -space.s },
  error: { paddingBottom: space.m },
});
