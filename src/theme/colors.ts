export type Tone = 'success' | 'warning' | 'danger' | 'accent' | 'neutral';

/** The gauge card, the camera and the viewer are dark in both appearances. */
const FIXED_COLORS = {
  brandStart: '#1E3F82',
  brand: '#152D5E',
  brandEnd: '#0F2148',
  onDark: '#FFFFFF',
  onDarkMuted: '#C9D5EC',
  onDarkFill: 'rgba(255, 255, 255, 0.14)',
  gaugeGreen: '#34D399',
  gaugeAmber: '#FBBF24',
  gaugeRed: '#F87171',
  darkBackground: '#0B1320',
  scrim: 'rgba(11, 19, 32, 0.6)',
  shadow: 'rgba(11, 19, 32, 0.22)',
  switchOn: '#059669',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  primary: '#152D5E',
  onPrimary: '#FFFFFF',
  background: '#F5F6FA',
  card: '#FFFFFF',
  border: '#E5E7EB',
  controlBorder: '#CDD2DB',
  switchOff: '#8B94A3',
  text: '#111827',
  muted: '#5F6776',
  accent: '#2563EB',
  accentTint: '#EFF4FF',
  success: '#047857',
  successTint: '#E7F8F1',
  warning: '#A34A08',
  warningTint: '#FEF3DC',
  danger: '#C81E1E',
  dangerTint: '#FEECEC',
  neutral: '#5F6776',
  neutralTint: '#EDEFF3',
  ringGreen: '#10B981',
  ringAmber: '#F59E0B',
  ringRed: '#EF4444',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  primary: '#8DB8FF',
  onPrimary: '#0B1320',
  background: '#0B1320',
  card: '#1A2438',
  border: '#2E3B52',
  controlBorder: '#41516E',
  switchOff: '#66758F',
  text: '#FFFFFF',
  muted: '#9AA8BD',
  accent: '#8DB8FF',
  accentTint: '#22335A',
  success: '#34D399',
  successTint: '#12372F',
  warning: '#FBBF24',
  warningTint: '#3B3018',
  danger: '#FB8A8A',
  dangerTint: '#43222B',
  neutral: '#B4C0D2',
  neutralTint: '#27334A',
  ringGreen: FIXED_COLORS.gaugeGreen,
  ringAmber: FIXED_COLORS.gaugeAmber,
  ringRed: FIXED_COLORS.gaugeRed,
};

export const ILLUSTRATION_COLORS = {
  pinkCard: '#F7D4DD',
  blueCard: '#CFE0F5',
  flag: '#2747A6',
  heading: '#5670BA',
  ink: '#8E94A6',
  portrait: '#94A3B8',
  portraitBackground: 'rgba(255, 255, 255, 0.6)',
};
