import { findChromium } from './chromium';
import { buildPreview } from './deployment';

export default async function runGlobalSetup() {
  findChromium();
  await buildPreview();
}
