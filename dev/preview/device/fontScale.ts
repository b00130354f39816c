import { Dimensions } from 'react-native';
import { getSimulatorState } from '../simulator';

/** Stands in for the phone's text size. Chromium applies `text-size-adjust` only in mobile emulation. */
export function applyFontScale(): void {
  const { fontScale } = getSimulatorState();
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  document.documentElement.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
}
