import { computeMeanPoint, measureDistance, type Point } from '../../../src/utils/geometry/point';

export interface TouchListener {
  /** One finger is down. `path` has one point until the finger has left the tap slop. */
  updateStroke(path: readonly Point[]): void;
  endStroke(isCancelled: boolean): void;
  moveView(from: Point, to: Point, zoomFactor: number): void;
}

const TAP_SLOP = 10;

/** Tells strokes from pinches. Once a second finger is down, nothing is drawn until every finger has lifted. */
export class TouchTracker {
  private readonly listener: TouchListener;
  private readonly pointers = new Map<number, Point>();
  private path: readonly Point[] | null = null;

  constructor(listener: TouchListener) {
    this.listener = listener;
  }

  /** `canDraw` is false for a finger that should pan. */
  pressPointer(pointerId: number, point: Point, canDraw: boolean): void {
    this.pointers.set(pointerId, point);
    this.endStroke(true);
    if (this.pointers.size === 1 && canDraw) this.extendPath([point]);
  }

  movePointer(pointerId: number, point: Point): void {
    if (!this.pointers.has(pointerId)) return;
    const previousPoints = [...this.pointers.values()];
    const points = [...this.pointers.set(pointerId, point).values()];
    if (this.path) {
      if (this.path.length > 1 || measureDistance(this.path[0], point) > TAP_SLOP)
        this.extendPath([...this.path, point]);
      return;
    }
    const [previousSpan, span] = [previousPoints, points].map(([first, second]) =>
      second ? Math.max(1, measureDistance(first, second)) : 1,
    );
    this.listener.moveView(computeMeanPoint(previousPoints), computeMeanPoint(points), span / previousSpan);
  }

  releasePointer(pointerId: number, isCancelled: boolean): void {
    if (this.pointers.delete(pointerId)) this.endStroke(isCancelled);
  }

  private extendPath(path: readonly Point[]): void {
    this.path = path;
    this.listener.updateStroke(path);
  }

  private endStroke(isCancelled: boolean): void {
    if (!this.path) return;
    this.path = null;
    this.listener.endStroke(isCancelled);
  }
}
