import { createPortal } from 'react-dom';
import { App } from '../../../mobile/src/app.tsx';
import { SystemOverlay } from './system-overlay.tsx';

export function PhoneRoot() {
  const { device, runtime, store } = window.phone;
  return (
    <>
      <App device={device} runtime={runtime} />
      {createPortal(<SystemOverlay store={store} />, document.body)}
    </>
  );
}
