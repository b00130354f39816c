// Preloaded by worker threads when the server runs from source; the build does not use it.
// On Node.js 20, `--import tsx` registers the loader in the main thread only.
import { register } from 'tsx/esm/api';

register();
