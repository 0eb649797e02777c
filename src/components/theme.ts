import { StyleSheet, useColorScheme } from 'react-native';

const dark = {
  isDark: true,
  background: '#0F1115',
  card: '#1A1D24',
  control: '#262A33',
  /** The chosen segment. */
  raised: '#363B48',
  track: '#3A3F4C',
  selection: '#312A22',
  line: '#2A2E38',
  scope: '#07080B',
  grid: '#1B1E26',
  text: '#F2F3F5',
  dim: '#9AA1AE',
  /** For text and icons. */
  accent: '#FFB347',
  /** For filled shapes, under `onFill`. */
  fill: '#FFB347',
  onFill: '#1A1205',
  curve: '#FFB347',
  danger: '#FF7B72',
  onDanger: '#1A0505',
  warning: '#FFD166',
  success: '#7BE0A4',
  thumb: '#FFFFFF',
  whiteKey: '#D9DBE1',
  blackKey: '#15171C',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  shadow: '0 1px 4px rgba(0, 0, 0, 0.4)',
  layers: ['#5AC8FA', '#FF7AB6', '#7BE0A4', '#B79CFF', '#F2E863', '#FF8A70', '#4FE0D8', '#9DB4FF'],
};

export type Theme = typeof dark;

const light: Theme = {
  ...dark,
  isDark: false,
  background: '#F2F3F6',
  card: '#FFFFFF',
  control: '#E5E7ED',
  raised: '#FFFFFF',
  track: '#CDD1DA',
  selection: '#FFF1DC',
  line: '#DDE0E7',
  scope: '#FFFFFF',
  grid: '#E9EBF0',
  text: '#14161B',
  dim: '#59606E',
  accent: '#965000',
  curve: '#CF6A00',
  danger: '#BA2A20',
  onDanger: '#FFFFFF',
  warning: '#875A00',
  success: '#17753F',
  whiteKey: '#FFFFFF',
  backdrop: 'rgba(15, 17, 21, 0.4)',
  shadow: '0 1px 4px rgba(15, 17, 21, 0.4)',
  layers: ['#0A7AB8', '#CC2F7B', '#1B8A4F', '#7549DB', '#8A7D00', '#CF4426', '#008580', '#3D5BD6'],
};

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const radius = { s: 6, m: 10, l: 14, xl: 22 };

/** The least size of anything that is tapped, in points. */
export const TARGET = 44;
/** The widest that a list or a form grows. */
export const COLUMN_WIDTH = 640;
/** How far text in fixed chrome follows the system's text size. Text that scrolls has no limit. */
export const CHROME_TEXT_SCALE = 1.3;

export const useTheme = () => (useColorScheme() === 'light' ? light : dark);

/** Builds a style sheet once per theme, and returns the hook that picks between them. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T) {
  const [darkStyles, lightStyles] = [dark, light].map(theme => StyleSheet.create(build(theme)));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
