import { useColorScheme, useWindowDimensions } from 'react-native';
import { useTextScale } from '../device/text-size';
import { usePreferences } from '../settings/preferences.ts';

const light = {
  deep: '#12384A',
  onDeep: '#FFFFFF',
  onDeepMuted: '#C3DAE3',
  deepRaised: '#285569',
  tide: '#7FA9BA',
  band: '#DAE7EC',
  ground: '#F2F6F7',
  surface: '#FFFFFF',
  rule: '#C9D8DE',
  outline: '#6A8592',
  ink: '#0E2733',
  muted: '#47616D',
  link: '#0A5A80',
  buoy: '#FF7F2E',
  onBuoy: '#0E2733',
  good: '#17603C',
  goodBand: '#D8EDE0',
  warning: '#6E4300',
  warningBand: '#FBEBC8',
  danger: '#A8201A',
  dangerBand: '#FBE1DE',
  scrim: '#06121999',
};

const dark: typeof light = {
  deep: '#061219',
  onDeep: '#F4F9FB',
  onDeepMuted: '#A3BBC6',
  deepRaised: '#173442',
  tide: '#1F4659',
  band: '#173442',
  ground: '#0C1F29',
  surface: '#122A36',
  rule: '#254555',
  outline: '#6F8E9D',
  ink: '#E8F1F4',
  muted: '#A3BBC6',
  link: '#8CCDEC',
  buoy: '#FF8F47',
  onBuoy: '#0E2733',
  good: '#8EDBB0',
  goodBand: '#12382A',
  warning: '#F4CD7E',
  warningBand: '#3A2E12',
  danger: '#FFACA4',
  dangerBand: '#451D1B',
  scrim: '#000000B3',
};

export type Color = keyof typeof light;

/** Maps look the same in both themes. */
export const mapColors = {
  sea: '#BAD3E0',
  land: '#EEF0F0',
  coast: '#7C8A90',
  shape: light.link,
  marker: light.deep,
  onMarker: light.onDeep,
  pin: light.buoy,
};

export type Tone = 'neutral' | 'good' | 'warning' | 'danger';

export const tones: Record<Tone, { text: Color; band: Color }> = {
  neutral: { text: 'ink', band: 'band' },
  good: { text: 'good', band: 'goodBand' },
  warning: { text: 'warning', band: 'warningBand' },
  danger: { text: 'danger', band: 'dangerBand' },
};

export const space = { none: 0, xs: 4, s: 8, m: 16, l: 24, xl: 32 };
export type Space = keyof typeof space;

/** A control is a pill until its text takes several lines. */
export const radius = { panel: 14, field: 24, control: 38, pill: 999 };

export const TARGET_SIZE = 48;
export const PRESSED_OPACITY = 0.65;

/** Text in the bars that never scroll away grows no more than this, or it would leave no room between them. */
export const MAX_BAR_TEXT_SCALE = 1.4;

export const fonts = {
  display: 'Lexend',
  text: 'AlbertSans',
  italic: 'AlbertSansItalic',
  strong: 'AlbertSansSemiBold',
};

export function useAppearance(): 'light' | 'dark' {
  const chosen = usePreferences((preferences) => preferences.appearance);
  const device = useColorScheme() === 'dark' ? 'dark' : 'light';
  return chosen === 'device' ? device : chosen;
}

export const useColors = () => (useAppearance() === 'dark' ? dark : light);

/** The window's width as its text finds it: large text makes a window narrower. */
export const useWidthForText = () => useWindowDimensions().width / Math.max(1, useTextScale());

/** Wide enough for side navigation and two columns. */
export const useIsDesk = () => useWidthForText() >= 900;

/** So narrow, as a phone is with large text, that text needs the whole width. */
export const useIsCramped = () => useWidthForText() < 290;
