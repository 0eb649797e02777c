import { useState } from 'react';
import { View } from 'react-native';
import { C3, HIGHEST_NOTE, LOWEST_NOTE, noteName, type Note } from '../lib/audio/pitch';
import { IconButton } from './IconButton';
import { ChevronLeft, ChevronRight } from './icons';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles, radius, space, TARGET } from './theme';
import { useSize } from './useSize';

const OCTAVE = 12;
const WHITES_PER_OCTAVE = 7;
const BLACK_KEY_SHARE = 0.64;

const isBlack = (note: Note) => noteName(note).includes('♯');
const ALL_KEYS = Array.from({ length: HIGHEST_NOTE - LOWEST_NOTE + 1 }, (_, i) => LOWEST_NOTE + i);
const WHITE_KEYS = ALL_KEYS.filter(note => !isBlack(note));

interface Props {
  sounding: Note | null;
  height: number;
  onPress(note: Note): void;
  onRelease(note: Note): void;
}

/** As many thumb-sized keys as fit, and at least an octave, movable between C1 and C6. */
export function Keyboard({ sounding, height, onPress, onRelease }: Props) {
  const styles = useStyles();
  const [{ width }, onLayout] = useSize();
  const [octave, setOctave] = useState((C3 - LOWEST_NOTE) / OCTAVE);
  const count = Math.max(WHITES_PER_OCTAVE + 1, Math.floor(width / TARGET));
  const whites = WHITE_KEYS.slice(0, octave * WHITES_PER_OCTAVE + count).slice(-count);
  const [lowest, highest] = [whites[0], whites[whites.length - 1]];
  const notes = ALL_KEYS.filter(note => note >= lowest && note <= highest);
  const keyWidth = width / whites.length;

  const placeOf = (note: Note) =>
    isBlack(note)
      ? {
          left: keyWidth * (whites.indexOf(note + 1) - BLACK_KEY_SHARE / 2),
          width: keyWidth * BLACK_KEY_SHARE,
        }
      : { left: keyWidth * whites.indexOf(note), width: keyWidth };

  return (
    <View role="group" aria-label="Keyboard">
      <View style={styles.octaves}>
        <IconButton
          label="Octave down"
          icon={ChevronLeft}
          tone="text"
          disabled={lowest === LOWEST_NOTE}
          onPress={() => setOctave(Math.ceil((lowest - LOWEST_NOTE) / OCTAVE) - 1)}
        />
        <Text chrome variant="caption" tone="dim">
          {noteName(lowest)} – {noteName(highest)}
        </Text>
        <IconButton
          label="Octave up"
          icon={ChevronRight}
          tone="text"
          disabled={highest === HIGHEST_NOTE}
          onPress={() => setOctave(octave + 1)}
        />
      </View>
      <View onLayout={onLayout} style={{ height }}>
        {notes.map(note => (
          <Tappable
            key={note}
            label={noteName(note)}
            onPressIn={() => onPress(note)}
            onPressOut={() => onRelease(note)}
            style={[
              styles.key,
              isBlack(note) && styles.black,
              note === sounding && styles.sounding,
              placeOf(note),
            ]}
          >
            {note % OCTAVE === 0 && (
              <Text chrome variant="badge" tone="onFill" selectable={false}>
                {noteName(note)}
              </Text>
            )}
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  octaves: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  key: {
    position: 'absolute',
    minWidth: 0,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: space.xs,
    borderWidth: 1,
    borderColor: theme.isDark ? theme.background : theme.track,
    borderBottomLeftRadius: radius.s,
    borderBottomRightRadius: radius.s,
    backgroundColor: theme.whiteKey,
  },
  black: { zIndex: 1, height: '56%', borderWidth: 0, backgroundColor: theme.blackKey },
  sounding: { backgroundColor: theme.fill },
}));
