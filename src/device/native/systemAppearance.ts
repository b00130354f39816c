import { Appearance } from 'react-native';
import type { SystemAppearance } from '../system';

export const systemAppearance: SystemAppearance = {
  setColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
  },
};
