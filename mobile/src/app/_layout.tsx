export { CrashScreen as ErrorBoundary } from '../navigation/crash-screen.tsx';
export { RootLayout as default } from '../navigation/root-layout.tsx';

// Puts the tabs under a screen that opens from a link, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };
