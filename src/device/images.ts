export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point, Size {}

export interface JpegOptions {
  /** In pixels of the upright source image. */
  crop: Rect;
  outputSize: Size;
  /** From 0 to 1. */
  quality: number;
}

/**
 * Decodes JPEG, PNG and HEIC, and rejects an image that it cannot decode. Each output is a new
 * temporary JPEG: upright, without location data, and with transparency flattened onto white.
 */
export interface ImageEditor {
  /** The size after the image's orientation is applied. */
  getUprightSize(uri: string): Promise<Size>;
  exportJpeg(uri: string, options: JpegOptions): Promise<string>;
  /** Rotates an output of `exportJpeg` by 90 degrees. */
  rotateClockwise(uri: string, quality: number): Promise<string>;
}
