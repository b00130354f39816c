import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createBrowserServices } from './device/createBrowserServices';
import { applyFontScale } from './device/fontScale';

applyFontScale();
const services = await createBrowserServices();
createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
