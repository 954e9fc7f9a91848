/** scripts/build-pages.mjs inlines a font as a data URL. */
declare module '*.ttf' {
  const dataUrl: string;
  export default dataUrl;
}
