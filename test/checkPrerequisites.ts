// Stops `npm test` with one line, before every suite fails for the same reason.
import { assertDatabaseServerReachable } from '../dev/server/databases';
import { findChromium } from '../e2e/support/chromium';

findChromium();
await assertDatabaseServerReachable().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
