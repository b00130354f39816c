import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../device/images';

/** `size` is null until the view that takes `onLayout` has been laid out. */
export function useMeasuredSize(): { size: Size | null; onLayout(event: LayoutChangeEvent): void } {
  const [size, setSize] = useState<Size | null>(null);
  return {
    size,
    onLayout({ nativeEvent: { layout } }) {
      setSize({ width: layout.width, height: layout.height });
    },
  };
}
