import { interpolatePoints, measureDistance } from '../geometry/point';
import type { Camera, ScreenPoint } from './camera';
import type { CameraController } from './controller';

/** A one-finger drag that a tool has claimed in place of rotation. */
export interface ToolDrag {
  /** Draws a selection box from the start of the drag to the finger. */
  readonly showsBox?: boolean;
  readonly onMove?: (point: ScreenPoint) => void;
  readonly onEnd: (point: ScreenPoint) => void;
  /** Called in place of `onEnd` when a second finger or the system takes the gesture. */
  readonly onCancel?: () => void;
}

export interface ToolHandlers {
  /** Called without delay for every tap. Returns whether the tap was used; two unused taps in a row fit the view. */
  readonly onTap?: (point: ScreenPoint, camera: Camera) => boolean;
  /** Called with the point of touch-down once one finger starts to move. Returns null to let it rotate the view. */
  readonly onDragStart?: (point: ScreenPoint, camera: Camera) => ToolDrag | null;
}

type TouchState =
  | { readonly kind: 'idle' }
  | { readonly kind: 'pressed'; readonly start: ScreenPoint }
  | { readonly kind: 'rotating'; readonly previous: ScreenPoint }
  | { readonly kind: 'dragging'; readonly drag: ToolDrag }
  /** Lasts until every finger is up, so that lifting them one by one does not rotate. */
  | { readonly kind: 'pinching'; readonly previous: FingerPair | null };

interface FingerPair {
  readonly midpoint: ScreenPoint;
  readonly span: number;
}

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_DISTANCE_POINTS = 40;
const MIN_SPAN_POINTS = 1;

function measureFingerPair([first, second]: readonly ScreenPoint[]): FingerPair {
  return {
    midpoint: interpolatePoints(first, second, 0.5),
    span: Math.max(measureDistance(first, second), MIN_SPAN_POINTS),
  };
}

/** Divides touches between the camera and the active tool: two fingers always move the camera. */
export class TouchInterpreter {
  private handlers: ToolHandlers = {};
  private state: TouchState = { kind: 'idle' };
  private hadSecondFinger = false;
  private unusedTap: { readonly point: ScreenPoint; readonly timeMs: number } | null = null;

  constructor(private readonly controller: CameraController) {}

  setHandlers(handlers: ToolHandlers): void {
    this.handlers = handlers;
  }

  beginTouch(point: ScreenPoint): void {
    this.state = { kind: 'pressed', start: point };
    this.hadSecondFinger = false;
    this.controller.hold();
  }

  /** Reports that the first finger has moved too far for a tap. */
  moveFinger(point: ScreenPoint): void {
    if (this.state.kind === 'pressed') {
      const { start } = this.state;
      const drag = this.handlers.onDragStart?.(start, this.controller.getCamera());
      this.state = drag ? { kind: 'dragging', drag } : { kind: 'rotating', previous: start };
    }
    if (this.state.kind === 'dragging') {
      this.state.drag.onMove?.(point);
    } else if (this.state.kind === 'rotating') {
      this.controller.rotate(point.x - this.state.previous.x, point.y - this.state.previous.y);
      this.state = { kind: 'rotating', previous: point };
    }
  }

  /** Reports every finger that is down, after any of them has landed or moved. */
  updateFingers(points: readonly ScreenPoint[]): void {
    if (points.length < 2) return;
    if (this.state.kind === 'dragging') this.state.drag.onCancel?.();
    const pair = measureFingerPair(points);
    const previous = this.state.kind === 'pinching' ? this.state.previous : null;
    if (previous) this.controller.pinch(previous.midpoint, pair.midpoint, pair.span / previous.span);
    this.state = { kind: 'pinching', previous: pair };
    this.hadSecondFinger = true;
  }

  /** Reports that a finger has landed or lifted, so the next pair may be other fingers. */
  resetFingerPair(): void {
    if (this.state.kind === 'pinching') this.state = { kind: 'pinching', previous: null };
  }

  /** `velocity` is in points per second. */
  endTouch(point: ScreenPoint, velocity: ScreenPoint, isCancelled: boolean): void {
    const { state } = this;
    this.state = { kind: 'idle' };
    this.controller.release();
    if (state.kind === 'dragging') {
      if (isCancelled) state.drag.onCancel?.();
      else state.drag.onEnd(point);
    } else if (state.kind === 'rotating' && !isCancelled) {
      this.controller.startInertia(velocity);
    }
  }

  handleTap(point: ScreenPoint, timeMs: number): void {
    if (this.hadSecondFinger) return;
    const previous = this.unusedTap;
    this.unusedTap = null;
    if (this.handlers.onTap?.(point, this.controller.getCamera())) return;

    const isDoubleTap =
      previous !== null &&
      timeMs - previous.timeMs < DOUBLE_TAP_INTERVAL_MS &&
      measureDistance(previous.point, point) < DOUBLE_TAP_DISTANCE_POINTS;
    if (isDoubleTap) this.controller.fit();
    else this.unusedTap = { point, timeMs };
  }
}
