import { useState } from 'react';

/** Keeps a screen's content during its exit transition, after the data behind it is deleted. */
export function useLastDefined<T>(value: T | undefined): T | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
