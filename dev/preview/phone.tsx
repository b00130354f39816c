import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../../src/App';
import { createBrowserServices } from './device/createBrowserServices';
import { applyFontScale } from './device/fontScale';

// On by default on a phone. It hides the screens that are not active.
enableScreens();
applyFontScale();
const services = await createBrowserServices();
createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
