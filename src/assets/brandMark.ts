/** An open ring and a tick, both stroked with round caps and joins, without fill. */
export const BRAND_MARK = {
  viewBox: '0 0 48 48',
  ringPath: 'M29.18 4.68A20 20 0 1 0 43.32 18.82',
  tickPath: 'M15.5 22.5L23.5 32L40 8',
  strokeWidth: 5,
} as const;
