import type { TextStyle } from 'react-native';

import type { Category } from '../lib/api/models';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { small: 10, control: 14, card: 20, tabBar: 25, sheet: 28, pill: 999 };

export const sizes = { control: 52, compactControl: 44, chip: 36, tabBar: 66, tabBarMargin: 14 };

/** One family per weight: Android does not apply `fontWeight` to a font loaded at run time. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

export const typography = {
  hero: { fontFamily: fontFamilies.extraBold, fontSize: 42, lineHeight: 52, letterSpacing: -1.2 },
  display: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  compactButton: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
} satisfies Record<string, TextStyle>;

/** Colours that are the same in the light and the dark scheme. */
const fixedColors = {
  accent: '#FFB020',
  onAccent: '#14202B',
  brand: '#086EAE',
  onBrand: '#FFFFFF',
  onBrandMuted: 'rgba(255, 255, 255, 0.14)',
  transparent: 'transparent',
};

const lightColors = {
  ...fixedColors,
  primary: '#086EAE',
  onPrimary: '#FFFFFF',
  primaryTint: '#E1F2FC',
  primaryOverlay: 'rgba(8, 110, 174, 0.16)',
  background: '#F4F7FA',
  surface: '#FFFFFF',
  surfaceMuted: '#EDF1F5',
  text: '#14202B',
  textMuted: '#55636F',
  border: '#DFE6EC',
  inputBorder: '#8494A3',
  success: '#0A7350',
  successTint: '#DDF5EA',
  warning: '#8A5300',
  warningTint: '#FFF1D6',
  danger: '#C02626',
  onDanger: '#FFFFFF',
  dangerTint: '#FDE8E8',
  inverse: '#000000',
  onInverse: '#FFFFFF',
  backdrop: 'rgba(13, 21, 28, 0.48)',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...fixedColors,
  primary: '#6CC3F2',
  onPrimary: '#06243A',
  primaryTint: '#14344A',
  primaryOverlay: 'rgba(108, 195, 242, 0.2)',
  background: '#0D151C',
  surface: '#18232D',
  surfaceMuted: '#22303C',
  text: '#EEF3F7',
  textMuted: '#A3B2BF',
  border: '#2B3A47',
  inputBorder: '#66798A',
  success: '#5FD6A4',
  successTint: '#12382B',
  warning: '#FFC861',
  warningTint: '#3D2E10',
  danger: '#FF8F8F',
  onDanger: '#3A0A0A',
  dangerTint: '#431C1C',
  inverse: '#FFFFFF',
  onInverse: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.64)',
};

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

/** The colour pairs of tags, banners and icon circles. */
export const tones = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  accent: { foreground: 'onAccent', background: 'accent' },
  surface: { foreground: 'primary', background: 'surface' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof tones;

/** Backgrounds for white initials. */
export const avatarColors = [
  '#B4530A',
  '#8E4A8B',
  '#B8326B',
  '#1E7A3C',
  '#7A45C2',
  '#0B7A80',
  '#4A5B6B',
];

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  categoryColors: Record<Category, string>;
  /** Values for the `boxShadow` style. */
  shadows: Record<'card' | 'floating' | 'marker', string>;
  gradients: Record<'sunrise' | 'hired' | 'tabBarScrim', readonly [string, string, ...string[]]>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  categoryColors: {
    landscaping: '#1E7A3C',
    moving: '#086EAE',
    cleaning: '#0B7A80',
    construction: '#B4530A',
    painting: '#7A45C2',
    hauling: '#8A5A2B',
    loading: '#B8326B',
    general_labor: '#4A5B6B',
  },
  shadows: {
    card: '0 2px 8px rgba(20, 32, 43, 0.06)',
    floating: '0 6px 20px rgba(20, 32, 43, 0.16)',
    marker: '0 1px 4px rgba(20, 32, 43, 0.3)',
  },
  gradients: {
    sunrise: ['#BFE4FA', '#FFF4DC', '#FFFFFF'],
    hired: ['#086EAE', '#064E7D'],
    tabBarScrim: [`${lightColors.background}00`, lightColors.background],
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  categoryColors: {
    landscaping: '#6FD48E',
    moving: '#6CC3F2',
    cleaning: '#5CD0D6',
    construction: '#FFA766',
    painting: '#C3A1F5',
    hauling: '#DDB084',
    loading: '#F592BC',
    general_labor: '#AEBECC',
  },
  shadows: {
    card: '0 2px 8px rgba(0, 0, 0, 0.2)',
    floating: '0 6px 20px rgba(0, 0, 0, 0.5)',
    marker: '0 1px 4px rgba(0, 0, 0, 0.6)',
  },
  gradients: {
    sunrise: ['#14344A', '#33301F', '#18232D'],
    hired: ['#0A649C', '#073F65'],
    tabBarScrim: [`${darkColors.background}00`, darkColors.background],
  },
};
