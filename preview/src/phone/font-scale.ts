import { Dimensions } from 'react-native';

let currentFontScale = 1;

/**
 * react-native-web always reports a `fontScale` of 1. Call this before the app subscribes to
 * `Dimensions`, so that its listeners see the simulated value.
 */
export function installFontScale(): void {
  Dimensions.addEventListener('change', () => {
    Dimensions.get('window').fontScale = currentFontScale;
  });
}

/** Changes what layouts read from `useWindowDimensions`. It does not resize any text. */
export function setFontScale(fontScale: number): void {
  currentFontScale = fontScale;
  // A resize is reported only when the measured dimensions differ from the stored ones.
  Dimensions.get('window').fontScale = 0;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
