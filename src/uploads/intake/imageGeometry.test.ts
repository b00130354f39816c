import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getCropRect, getGuideAspectRatio, getGuideRect, limitLongEdge } from './imageGeometry';

function containsRect(outer, inner) {
  return (
    outer.x <= inner.x &&
    outer.y <= inner.y &&
    outer.x + outer.width >= inner.x + inner.width &&
    outer.y + outer.height >= inner.y + inner.height
  );
}

it('crops to a region that contains the guide and lies inside the photo', () => {
  const edge = fc.integer({ min: 240, max: 9000 });
  const property = fc.property(
    fc.record({ width: edge, height: edge }),
    fc.constantFrom('licence', 'insurance'),
    (photo, type) => {
      const crop = getCropRect(photo, getGuideAspectRatio(type));
      expect(containsRect(crop, getGuideRect(photo, getGuideAspectRatio(type)))).toBe(true);
      expect(containsRect({ x: 0, y: 0, ...photo }, crop)).toBe(true);
    },
  );
  fc.assert(property, { seed: 1 });
});

it('never scales an image up', () => {
  expect(limitLongEdge({ width: 300, height: 200 }, 2000)).toEqual({ width: 300, height: 200 });
});
