export { CrashScreen as ErrorBoundary } from '@/features/shell/problem-screens';
export { RootLayout as default } from '@/features/shell/root-layout';

/** A deep link opens over the tabs, so that Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };
