export { SignedInLayout as default } from '../../features/navigation/signed-in-layout.tsx';

// The tabs lie under a screen that a link opens directly, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };
