import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export const GUTTER = 20;
export const MIN_TOUCH_SIZE = 44;

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };
