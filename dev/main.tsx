import { createRoot } from 'react-dom/client';

const MIN_DESKTOP_WIDTH = 760;

const root = createRoot(document.getElementById('root')!);

// Dynamic imports keep the frame's global styles out of the app.
if (window.innerWidth >= MIN_DESKTOP_WIDTH) {
  void import('./preview/DesktopFrame').then(({ DesktopFrame }) =>
    root.render(<DesktopFrame />),
  );
} else {
  void import('./preview/PhoneApp').then(({ PhoneApp }) =>
    root.render(<PhoneApp />),
  );
}
