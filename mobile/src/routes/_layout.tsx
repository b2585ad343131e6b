export { ErrorBoundary } from '../features/navigation/error-boundary.tsx';
export { RootLayout as default } from '../features/navigation/root-layout.tsx';
