export const lightColors = {
  background: '#F7FAF7',
  surface: '#FFFFFF',
  surfaceMuted: '#EDF3EE',
  textPrimary: '#17251F',
  textSecondary: '#54655D',
  primary: '#0B7A57',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D5F3E4',
  onPrimaryContainer: '#07553C',
  surfaceWarm: '#FCF4E4',
  onSurfaceWarm: '#5A4127',
  plusContainer: '#FDEFC8',
  onPlusContainer: '#745000',
  inverseSurface: '#1D2C25',
  onInverseSurface: '#F2F7F3',
  inversePrimary: '#86E6C0',
  danger: '#B8322A',
  outline: '#7A8C83',
  divider: '#E3EBE5',
  accent: '#12B886',
  primaryHighlight: '#EAFAF1',
  scrim: '#0E151280',
  limeFill: '#E8F3CF',
  limeText: '#48600F',
  skyFill: '#DDEDFB',
  skyText: '#1B5585',
  lilacFill: '#ECE5FB',
  lilacText: '#5A3FA0',
  peachFill: '#FFE7D6',
  peachText: '#854213',
  grayFill: '#EAEFEC',
  grayText: '#4A5952',
  mintFill: '#D5F3E4',
  mintText: '#07553C',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0E1512',
  surface: '#19241F',
  surfaceMuted: '#24322B',
  textPrimary: '#EDF5F0',
  textSecondary: '#A5B7AD',
  primary: '#52D6A4',
  onPrimary: '#06261A',
  primaryContainer: '#164232',
  onPrimaryContainer: '#C9F4E0',
  surfaceWarm: '#2B2820',
  onSurfaceWarm: '#F1E3CB',
  plusContainer: '#40330F',
  onPlusContainer: '#F7D98A',
  inverseSurface: '#E4EEE8',
  onInverseSurface: '#17251F',
  inversePrimary: '#096B4C',
  danger: '#FF9C92',
  outline: '#74887D',
  divider: '#2B3B33',
  accent: '#12B886',
  primaryHighlight: '#23604A',
  scrim: '#000000A3',
  limeFill: '#2F3B17',
  limeText: '#CDE59A',
  skyFill: '#1A354B',
  skyText: '#ABD4F7',
  lilacFill: '#342B50',
  lilacText: '#D0C1F7',
  peachFill: '#472E1C',
  peachText: '#FAC6A0',
  grayFill: '#2A3530',
  grayText: '#C2CEC7',
  mintFill: '#164232',
  mintText: '#A4EBCD',
};

interface ColorPair {
  fill: ColorName;
  text: ColorName;
}

export const TINTS = {
  lime: { fill: 'limeFill', text: 'limeText' },
  sky: { fill: 'skyFill', text: 'skyText' },
  lilac: { fill: 'lilacFill', text: 'lilacText' },
  peach: { fill: 'peachFill', text: 'peachText' },
  gray: { fill: 'grayFill', text: 'grayText' },
  mint: { fill: 'mintFill', text: 'mintText' },
  plus: { fill: 'plusContainer', text: 'onPlusContainer' },
} satisfies Record<string, ColorPair>;

export type TintName = keyof typeof TINTS;

/** Indexed by `Charm.color`. The same in both themes. */
export const CHARM_COLORS = [
  '#EF7566',
  '#F6C350',
  '#8CCB78',
  '#7DBBE8',
  '#B9A0E6',
  '#F8AEC0',
];
