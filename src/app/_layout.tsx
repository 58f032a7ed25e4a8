import { CrashScreen } from '@/features/shell/problem-screens';

export { CrashScreen as ErrorBoundary };
export { RootLayout as default } from '@/features/shell/root-layout';

/** A deep link opens over the tabs, and a screen that throws leaves the others working. */
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: CrashScreen };
