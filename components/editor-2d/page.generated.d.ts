/** The bundle of page/main.ts as an HTML document, written by `npm run build:pages`. */
export declare const PAGE_HTML: string;
