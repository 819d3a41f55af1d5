export { RenderErrorScreen as ErrorBoundary } from '@/features/app-shell/render-error-screen';
export { RootLayout as default } from '@/features/app-shell/root-layout';

/** Puts the tabs under a screen that is opened by a link, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };
