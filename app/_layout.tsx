export { RootLayout as default } from '../components/shell/RootLayout';

/** A full-screen route that is opened directly, as by "Open with", still has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
