import { createRoot } from 'react-dom/client';
import { ClockSection } from './ClockSection';
import { DeviceSection } from './DeviceSection';
import { LoginSection } from './LoginSection';
import { MailSection } from './MailSection';

createRoot(document.getElementById('panel') as HTMLElement).render(
  <>
    <LoginSection />
    <MailSection />
    <ClockSection />
    <DeviceSection />
  </>,
);
