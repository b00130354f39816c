export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An axis-aligned rectangle. `x` and `y` are its top-left corner. */
type Box = Point & Size;

/** `angle` is the direction of the `width` side, in radians clockwise from the x axis. */
export interface RotatedBox extends Size {
  center: Point;
  angle: number;
}

/** Clockwise from the top-left corner. */
type Corners = [Point, Point, Point, Point];

/** Converts an offset from the box's center, along the box's own axes, to image coordinates. */
export function toImagePoint({ center, angle }: RotatedBox, { x, y }: Point): Point {
  return {
    x: center.x + x * Math.cos(angle) - y * Math.sin(angle),
    y: center.y + x * Math.sin(angle) + y * Math.cos(angle),
  };
}

/** The inverse of `toImagePoint`. */
export function toBoxOffset({ center, angle }: RotatedBox, point: Point): Point {
  const x = point.x - center.x;
  const y = point.y - center.y;
  return {
    x: x * Math.cos(angle) + y * Math.sin(angle),
    y: y * Math.cos(angle) - x * Math.sin(angle),
  };
}

export function getBoxCorners({ x, y, width, height }: Box): Corners {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function getRotatedBoxCorners(box: RotatedBox): Point[] {
  const { width, height } = box;
  const offsets = getBoxCorners({ x: -width / 2, y: -height / 2, width, height });
  return offsets.map((offset) => toImagePoint(box, offset));
}

export function createRotatedBox([topLeft, topRight, bottomRight]: Corners): RotatedBox {
  return {
    center: { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 },
    width: Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y),
    height: Math.hypot(bottomRight.x - topRight.x, bottomRight.y - topRight.y),
    angle: Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x),
  };
}

export function getBoundingBox(points: Point[]): Box {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Returns the smallest box with the given `angle` that contains `points`. */
export function enclosePoints(points: Point[], angle: number): RotatedBox {
  const axes = { center: { x: 0, y: 0 }, width: 0, height: 0, angle };
  const { x, y, width, height } = getBoundingBox(points.map((point) => toBoxOffset(axes, point)));
  return {
    center: toImagePoint(axes, { x: x + width / 2, y: y + height / 2 }),
    width,
    height,
    angle,
  };
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns 0 for no values. */
export function getMedian(values: number[]): number {
  return values.toSorted((left, right) => left - right)[Math.floor(values.length / 2)] ?? 0;
}
