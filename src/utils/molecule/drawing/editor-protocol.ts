/** The messages between the editor's native screen, which owns the drawing and its history, and its WebView page. */
import type { MoleculeSummary } from './chemistry';
import type { Drawing } from './drawing';
import type { Tool } from './tools';

export interface CanvasTheme {
  readonly isDark: boolean;
  readonly background: string;
  readonly ink: string;
  readonly grid: string;
  readonly selection: string;
  readonly error: string;
}

export interface DrawingSnapshot {
  readonly drawing: Drawing;
  readonly summary: MoleculeSummary;
}

export type HostMessage =
  | { readonly type: 'configure'; readonly tool: Tool; readonly element: string; readonly theme: CanvasTheme }
  | { readonly type: 'load'; readonly drawing: Drawing; readonly revision: number }
  | { readonly type: 'tidy' }
  | { readonly type: 'fit' };

export type PageMessage =
  | { readonly type: 'ready' }
  /** `revision` is that of the last "load", so that the host can drop an edit that crossed an undo on the bridge. */
  | { readonly type: 'edit'; readonly snapshot: DrawingSnapshot; readonly revision: number }
  /** A dragged bond or ring has moved to another position. */
  | { readonly type: 'snap' };
