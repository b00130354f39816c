import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme/typography';

const NARROW_WIDTH = 350;
const LARGE_TEXT_WIDTH = 290;

interface Layout {
  windowWidth: number;
  fontScale: number;
  /** Two text fields no longer fit side by side. */
  isNarrow: boolean;
  /** The text is so large for this screen that everything stacks in one column. */
  isLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale: systemFontScale } = useWindowDimensions();
  // Smaller text keeps the default layout.
  const fontScale = Math.min(Math.max(systemFontScale, 1), MAX_FONT_SCALE);
  const scaledWidth = width / fontScale;
  return {
    windowWidth: width,
    fontScale,
    isNarrow: scaledWidth < NARROW_WIDTH,
    isLargeText: scaledWidth < LARGE_TEXT_WIDTH,
  };
}
