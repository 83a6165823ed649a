const light = {
  background: '#F1F3F7',
  card: '#FFFFFF',
  surfaceVariant: '#E8EBF1',
  /** A control on surfaceVariant, such as the selected segment. */
  surfaceRaised: '#FFFFFF',
  /** A control on card, such as a keypad key. */
  surfaceInset: '#F1F3F7',
  border: '#E4E7EC',
  switchTrack: '#858FA1',
  text: '#101828',
  textSecondary: '#5B6577',
  primary: '#1560DB',
  onPrimary: '#FFFFFF',
  inverseSurface: '#1A1E26',
  onInverseSurface: '#F2F4F7',
  inversePrimary: '#7DB4FF',
  scrim: 'rgba(16, 24, 40, 0.5)',
  shadow: 'rgba(21, 96, 219, 0.3)',
  /** The camera and the photo viewer are dark in both themes. */
  media: '#000000',
  mediaScrim: 'rgba(16, 24, 40, 0.72)',
  onMedia: '#FFFFFF',
  green: '#067647',
  greenTint: '#DFF6E8',
  red: '#C8281C',
  redTint: '#FDE9E7',
  amber: '#A84308',
  amberTint: '#FEF0D9',
  blue: '#1560DB',
  blueTint: '#E6EFFE',
  violet: '#6938DF',
  violetTint: '#EFE9FE',
  teal: '#0B7469',
  tealTint: '#DDF5F0',
  pink: '#BE1A6B',
  pinkTint: '#FDE7F2',
  slate: '#475467',
  slateTint: '#EAEDF2',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  background: '#0E1116',
  card: '#1A1E26',
  surfaceVariant: '#272D38',
  surfaceRaised: '#3B4352',
  surfaceInset: '#272D38',
  border: '#2A303B',
  switchTrack: '#6B7589',
  text: '#F2F4F7',
  textSecondary: '#9BA5B6',
  primary: '#6AA9FF',
  onPrimary: '#0B1B33',
  inverseSurface: '#F2F4F7',
  onInverseSurface: '#101828',
  inversePrimary: '#1560DB',
  scrim: 'rgba(0, 0, 0, 0.64)',
  shadow: 'rgba(21, 96, 219, 0.3)',
  media: light.media,
  mediaScrim: light.mediaScrim,
  onMedia: light.onMedia,
  green: '#4ED192',
  greenTint: '#12321F',
  red: '#FF8378',
  redTint: '#411C19',
  amber: '#FDB64B',
  amberTint: '#3B2A10',
  blue: '#7DB4FF',
  blueTint: '#182B4A',
  violet: '#B69CFF',
  violetTint: '#2A2148',
  teal: '#4FD6C3',
  tealTint: '#12332F',
  pink: '#FF8FC4',
  pinkTint: '#401A2E',
  slate: '#B4BDCC',
  slateTint: '#2A303B',
};

export const palettes = { light, dark };
export type ColorScheme = keyof typeof palettes;

export const logoColors = { background: '#1560DB', letter: '#FFFFFF', cross: '#9FF0CE' };

export const TONES = ['blue', 'violet', 'pink', 'red', 'amber', 'green', 'teal', 'slate'] as const;

/** A foreground color that has a matching tint for its background. */
export type Tone = (typeof TONES)[number];

export function getTint(tone: Tone): ColorName {
  return `${tone}Tint`;
}
