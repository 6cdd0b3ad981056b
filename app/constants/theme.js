import { Platform } from 'react-native';
import { GEAR_LOOKS } from './gearLooks';

// Fills that carry white text, the same in both modes.
const fills = {
  primary: '#0069D9',
  sell: '#C2410C',
  wanted: '#7E22CE',
  post: '#D81B60',
  alert: '#DC2626',
  positive: '#15803D',
  neutral: '#475569',
  onFill: '#FFFFFF',
  headerWell: 'rgba(0, 0, 0, 0.2)',
  scrim: 'rgba(15, 23, 42, 0.78)',
  backdrop: 'rgba(2, 6, 23, 0.55)',
};

const light = {
  ...fills,
  header: '#0069D9',
  accent: '#0069D9',
  accentSoft: '#E8F1FE',
  accentLine: '#A9CBF5',
  page: '#F6F8FB',
  card: '#FFFFFF',
  line: '#E2E8F0',
  fieldLine: '#CBD5E1',
  well: '#E9EEF5',
  text: '#0F172A',
  muted: '#5B6B80',
  danger: '#B91C1C',
  dangerSoft: '#FEECEC',
  success: '#166534',
  successSoft: '#E3F7EA',
  warning: '#92400E',
  warningSoft: '#FEF3C7',
  star: '#D97706',
  wantedSoft: '#EEF0FF',
};

const dark = {
  ...fills,
  header: '#0F172A',
  headerWell: 'rgba(255, 255, 255, 0.12)',
  accent: '#60A5FA',
  accentSoft: '#172B4D',
  accentLine: '#35588C',
  page: '#121212',
  card: '#1E293B',
  line: '#334155',
  fieldLine: '#475569',
  well: '#252F40',
  text: '#F1F5F9',
  muted: '#94A3B8',
  danger: '#FCA5A5',
  dangerSoft: '#451A1A',
  success: '#86EFAC',
  successSoft: '#12351F',
  warning: '#FCD34D',
  warningSoft: '#3D2C0A',
  star: '#FBBF24',
  wantedSoft: '#272650',
};

const fontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Inter, Roboto, sans-serif',
});
const font = (fontSize, lineHeight, fontWeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
  fontWeight,
});

const measures = {
  space: { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { sm: 6, md: 12, lg: 20, round: 999 },
  size: {
    touch: 44,
    control: 48,
    header: 56,
    tabBar: 60,
    postButton: 62,
    // An 11-inch tablet held upright is filled from edge to edge.
    content: 840,
  },
  type: {
    display: font(26, 32, '700'),
    title: font(20, 26, '700'),
    heading: font(16, 22, '700'),
    body: font(15, 22, '400'),
    label: font(14, 19, '600'),
    caption: font(13, 18, '400'),
    small: font(12, 16, '400'),
    input: font(16, undefined, '400'),
  },
  shadow: {
    card: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.1)' },
    floating: { boxShadow: '0 4px 16px rgba(15, 23, 42, 0.2)' },
  },
};

const theme = (colors, isDark) => ({
  ...measures,
  isDark,
  colors,
  gearColors: Object.fromEntries(
    Object.entries(GEAR_LOOKS).map(([category, look]) => [
      category,
      isDark ? look.dark : look.light,
    ]),
  ),
});

export const THEMES = { light: theme(light, false), dark: theme(dark, true) };

/** Bars and tags have little room, so their text grows only this much. */
export const COMPACT_FONT_SCALE = 1.3;

/** iOS offers over three times, at which a word no longer fits a line. */
export const MAX_FONT_SCALE = 2;
