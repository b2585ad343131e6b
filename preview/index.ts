import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { registerFonts } from './src/fonts.ts';
import { PreviewPage } from './src/page/preview-page.tsx';
import { createPhone } from './src/phone/create-phone.ts';
import { PhoneRoot } from './src/phone/phone-root.tsx';
import { PHONE_WINDOW_NAME } from './src/phone/phone-state.ts';

registerFonts();

// The page embeds this same bundle in an iframe, which gives the app a phone-sized window.
if (window.name === PHONE_WINDOW_NAME) {
  document.documentElement.dataset.window = PHONE_WINDOW_NAME;
  window.phone = createPhone();
  void window.phone.runtime.start();
  registerRootComponent(PhoneRoot);
} else {
  registerRootComponent(PreviewPage);
}
