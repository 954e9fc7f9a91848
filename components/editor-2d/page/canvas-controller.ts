import { computeBounds, measureDistance, type Point } from '../../../src/utils/geometry/point';
import { depictMolecule } from '../../../src/utils/molecule/depiction/depict-molecule';
import type { Depiction } from '../../../src/utils/molecule/depiction/depiction';
import { convertToMolecule, summarizeDrawing } from '../../../src/utils/molecule/drawing/chemistry';
import { EMPTY_DRAWING, type Drawing } from '../../../src/utils/molecule/drawing/drawing';
import type { CanvasTheme, HostMessage, PageMessage } from '../../../src/utils/molecule/drawing/editor-protocol';
import { findStartTarget, findTarget, isTap, type Stroke } from '../../../src/utils/molecule/drawing/stroke';
import { tidyDrawing } from '../../../src/utils/molecule/drawing/tidy';
import { applyStroke } from '../../../src/utils/molecule/drawing/tools';
import { TouchTracker, type TouchListener } from './touch-tracker';
import {
  convertToDrawingPoint,
  fitView,
  INITIAL_VIEW,
  revealBounds,
  transformView,
  type CanvasSize,
  type View,
} from './view';

export interface CanvasFrame {
  readonly view: View;
  readonly theme: CanvasTheme;
  readonly depiction: Depiction;
  /** The atom, or the two atoms of the bond, under the finger. */
  readonly highlight: readonly Point[];
}

interface CanvasHost {
  sendMessage(message: PageMessage): void;
  renderFrame(frame: CanvasFrame): void;
  getSize(): CanvasSize;
}

/** Half of a 44-point target. */
const HIT_RADIUS = 22;

function areDrawingsEqual(first: Drawing, second: Drawing): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/** Turns touches and host messages into edits and frames. It has no DOM, so screen tests run it as it is. */
export class CanvasController implements TouchListener {
  readonly touches = new TouchTracker(this);
  private readonly host: CanvasHost;
  private settings: Extract<HostMessage, { type: 'configure' }> | null = null;
  /** Null until the host has sent the drawing. */
  private revision: number | null = null;
  private drawing = EMPTY_DRAWING;
  private stroke: Stroke | null = null;
  /** `drawing`, or the preview of `stroke`. */
  private shownDrawing = EMPTY_DRAWING;
  private depiction = depictMolecule(convertToMolecule(EMPTY_DRAWING));
  private view = INITIAL_VIEW;

  constructor(host: CanvasHost) {
    this.host = host;
  }

  handleMessage(message: HostMessage): void {
    if (message.type === 'configure') {
      this.settings = message;
    } else if (message.type === 'load') {
      const isFirstLoad = this.revision === null;
      this.revision = message.revision;
      this.replaceDrawing(message.drawing);
      if (isFirstLoad) this.fitDrawing();
    } else {
      if (message.type === 'tidy') this.commitDrawing(tidyDrawing(this.drawing));
      this.fitDrawing();
    }
    this.render();
  }

  pressPointer(pointerId: number, screenPoint: Point): void {
    const point = convertToDrawingPoint(this.view, screenPoint);
    const isPanning =
      this.settings?.tool.kind === 'move' && !findTarget(this.drawing, point, HIT_RADIUS / this.view.scale);
    this.touches.pressPointer(pointerId, screenPoint, this.revision !== null && !isPanning);
  }

  updateStroke(path: readonly Point[]): void {
    const points = path.map((screenPoint) => convertToDrawingPoint(this.view, screenPoint));
    this.stroke = { points, hitRadius: HIT_RADIUS / this.view.scale };
    // A tap has no preview: it may still turn into a pinch.
    const preview = isTap(this.stroke) ? this.drawing : this.applyTool(this.stroke);
    const hasChanged = this.showDrawing(preview);
    if (hasChanged && this.settings?.tool.kind === 'bond') this.host.sendMessage({ type: 'snap' });
    this.render();
  }

  endStroke(isCancelled: boolean): void {
    this.commitDrawing(this.stroke && !isCancelled ? this.applyTool(this.stroke) : this.drawing);
    this.render();
  }

  moveView(from: Point, to: Point, zoomFactor: number): void {
    this.view = transformView(this.view, from, to, zoomFactor);
    this.render();
  }

  render(): void {
    if (!this.settings) return;
    const { view, depiction } = this;
    this.host.renderFrame({ view, depiction, theme: this.settings.theme, highlight: this.listHighlightedAtoms() });
  }

  private applyTool(stroke: Stroke): Drawing {
    return this.settings ? applyStroke(this.drawing, stroke, this.settings.tool, this.settings.element) : this.drawing;
  }

  private listHighlightedAtoms(): Point[] {
    const target = this.stroke && findStartTarget(this.drawing, this.stroke);
    if (!target || (this.settings?.tool.kind === 'erase' && this.shownDrawing !== this.drawing)) return [];
    const { atoms, bonds } = this.shownDrawing;
    return target.kind === 'atom'
      ? [atoms[target.index]]
      : [atoms[bonds[target.index].from], atoms[bonds[target.index].to]];
  }

  /** Returns whether the picture changed. */
  private showDrawing(drawing: Drawing): boolean {
    const hasChanged = !areDrawingsEqual(drawing, this.shownDrawing);
    if (hasChanged) this.depiction = depictMolecule(convertToMolecule(drawing));
    this.shownDrawing = drawing;
    return hasChanged;
  }

  /** Also brings the atoms that appear into view, so that a chain can grow past the edge of the canvas. */
  private replaceDrawing(drawing: Drawing): void {
    const newAtoms = drawing.atoms.filter((atom) => this.drawing.atoms.every((old) => measureDistance(old, atom) > 0));
    if (newAtoms.length > 0) this.view = revealBounds(this.view, computeBounds(newAtoms, 0), this.host.getSize());
    this.stroke = null;
    this.drawing = drawing;
    this.showDrawing(drawing);
  }

  private commitDrawing(drawing: Drawing): void {
    if (this.revision !== null && !areDrawingsEqual(drawing, this.drawing)) {
      const snapshot = { drawing, summary: summarizeDrawing(drawing) };
      this.host.sendMessage({ type: 'edit', snapshot, revision: this.revision });
    }
    this.replaceDrawing(drawing);
  }

  private fitDrawing(): void {
    this.view = this.drawing.atoms.length > 0 ? fitView(this.depiction.bounds, this.host.getSize()) : INITIAL_VIEW;
  }
}
