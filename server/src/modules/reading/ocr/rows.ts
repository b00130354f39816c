import { getMedian, toBoxOffset, type RotatedBox } from '../geometry';
import { isLongBox } from './detection';

const NEIGHBOR_COUNT = 5;
const MAX_ROW_OFFSET_IN_HEIGHTS = 0.45;

/** A short box's detected angle is unreliable, so it takes that of nearby long boxes. */
export function alignShortBoxes(boxes: RotatedBox[], region: RotatedBox): RotatedBox[] {
  const longBoxes = boxes.filter(isLongBox);
  return boxes.map((box) => {
    if (longBoxes.length === 0 || longBoxes.includes(box)) return box;
    return { ...box, angle: getLocalAngle(box, longBoxes, region) };
  });
}

function getLocalAngle(box: RotatedBox, longBoxes: RotatedBox[], region: RotatedBox): number {
  const axes = { ...box, angle: region.angle };
  const getRowDistance = ({ center }: RotatedBox): number => Math.abs(toBoxOffset(axes, center).y);
  const neighbors = longBoxes
    .toSorted((left, right) => getRowDistance(left) - getRowDistance(right))
    .slice(0, NEIGHBOR_COUNT);
  return getMedian(neighbors.map(({ angle }) => angle));
}

/** Returns how far `next` is from the row that `previous` ends, in line heights. */
function getRowOffset(previous: RotatedBox, next: RotatedBox): number {
  const totalWidth = previous.width + next.width;
  const angle = (previous.angle * previous.width + next.angle * next.width) / totalWidth;
  const offset = toBoxOffset({ ...previous, angle }, next.center);
  return Math.abs(offset.y) / ((previous.height + next.height) / 2);
}

/** Returns the rows from top to bottom, each from left to right. */
export function groupIntoRows(boxes: RotatedBox[], region: RotatedBox): RotatedBox[][] {
  const getX = (box: RotatedBox): number => toBoxOffset(region, box.center).x;
  const getY = (box: RotatedBox): number => toBoxOffset(region, box.center).y;
  const rows: { boxes: RotatedBox[]; lastBox: RotatedBox }[] = [];
  for (const box of boxes.toSorted((left, right) => getX(left) - getX(right))) {
    const [nearestRow] = rows
      .filter((row) => getRowOffset(row.lastBox, box) <= MAX_ROW_OFFSET_IN_HEIGHTS)
      .toSorted(
        (left, right) => getRowOffset(left.lastBox, box) - getRowOffset(right.lastBox, box),
      );
    if (nearestRow) {
      nearestRow.boxes.push(box);
      nearestRow.lastBox = box;
    } else {
      rows.push({ boxes: [box], lastBox: box });
    }
  }
  return rows
    .toSorted((upper, lower) => getY(upper.lastBox) - getY(lower.lastBox))
    .map((row) => row.boxes);
}
