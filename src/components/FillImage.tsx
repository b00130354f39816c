import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

interface FillImageProps {
  uri: string;
  resizeMode: 'cover' | 'contain';
  /** Keeps every pixel for zooming. Otherwise Android decodes the image at the size shown. */
  isZoomable?: boolean;
}

export function FillImage({ uri, resizeMode, isZoomable = false }: FillImageProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      resizeMode={resizeMode}
      resizeMethod={isZoomable ? 'none' : 'resize'}
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
    />
  );
}
