import type { Matrix3 } from '../geometry/matrix';
import { interpolatePoints } from '../geometry/point';
import { computeDistance, interpolateVectors } from '../geometry/vector';
import { clampValue } from '../numbers';
import {
  getRectangleCenter,
  panCamera,
  rotateCamera,
  zoomCamera,
  type Camera,
  type ScreenPoint,
  type ScreenRectangle,
} from './camera';
import { clearObstacles, fitCamera, getScaleLimits, type FitContent } from './fit';
import { reduceFitPoints } from './fit-points';
import { createObliqueRotation, interpolateRotations } from './orientation';

/** Calls `callback` before the next frame is drawn, with the time in milliseconds. */
type FrameScheduler = (callback: (timeMs: number) => void) => void;

export const TRANSITION_DURATION_MS = 280;
const INERTIA_TIME_CONSTANT_MS = 320;
/** Speeds in points per second. A slower release is a deliberate stop. */
const INERTIA_START_SPEED = 180;
const INERTIA_STOP_SPEED = 12;
const INERTIA_MAX_SPEED = 2200;
const FIRST_FRAME_DURATION_MS = 16;
/** How far new content may differ from the content last fitted before it is fitted again. */
const REFIT_TOLERANCE = { minScaleRatio: 0.9, maxScaleRatio: 1.35, shiftFraction: 0.12 };
const REFIT_TOLERANCE_AFTER_ZOOM = { minScaleRatio: 0.6, maxScaleRatio: 1.7, shiftFraction: 0.5 };

const EMPTY_CONTENT: FitContent = { pointSets: [], padding: 1 };
const UNMEASURED_FRAME: ScreenRectangle = { x: 0, y: 0, width: 1, height: 1 };

function applyCubicEaseOut(progress: number): number {
  return 1 - (1 - progress) ** 3;
}

function interpolateCameras(start: Camera, end: Camera, fraction: number): Camera {
  return {
    rotation: interpolateRotations(start.rotation, end.rotation, fraction),
    target: interpolateVectors(start.target, end.target, fraction),
    center: interpolatePoints(start.center, end.center, fraction),
    scale: start.scale * (end.scale / start.scale) ** fraction,
  };
}

/** Holds a camera outside React and animates it: inertia, fitting, and following its frame and content. */
export class CameraController {
  private content = EMPTY_CONTENT;
  private fittedContent = EMPTY_CONTENT;
  private frame = UNMEASURED_FRAME;
  private obstacles: readonly ScreenRectangle[] = [];
  /** The final camera; it differs from `camera` during a transition. */
  private destination = fitCamera(createObliqueRotation(), EMPTY_CONTENT, UNMEASURED_FRAME);
  private camera = this.destination;
  private fittedScale = this.destination.scale;
  private transition: { start: Camera; elapsedMs: number } | null = null;
  private velocity: ScreenPoint | null = null;
  private isFramePending = false;
  private isZoomedOrPanned = false;
  private isHeld = false;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly scheduleFrame: FrameScheduler,
    private readonly isMotionReduced: boolean,
  ) {}

  readonly getCamera = (): Camera => this.camera;

  readonly getFrame = (): ScreenRectangle => this.frame;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /**
   * Sets the part of the view that no panel covers, and the controls in its corners. The camera centers on it and
   * scales with it.
   */
  setFrame(frame: ScreenRectangle, obstacles: readonly ScreenRectangle[] = []): void {
    const isFirstFrame = this.frame === UNMEASURED_FRAME;
    const previousScale = this.computeFit(this.destination.rotation, this.fittedContent).scale;
    this.frame = frame;
    this.obstacles = obstacles;
    if (isFirstFrame) return this.reset(this.destination.rotation);

    const ratio = this.computeFit(this.destination.rotation, this.fittedContent).scale / previousScale;
    this.fittedScale *= ratio;
    this.animateTo({ ...this.destination, center: getRectangleCenter(frame), scale: this.destination.scale * ratio });
  }

  /** Fits the camera again only if `content` differs from the fitted content by more than the refit tolerance. */
  setContent(content: FitContent): void {
    this.content = { ...content, pointSets: content.pointSets.map(reduceFitPoints) };
    if (!this.isHeld && this.needsRefit()) this.fit();
  }

  /** Shows all content from `rotation` at once, without a transition. */
  reset(rotation: Matrix3): void {
    this.destination = this.adoptFit(rotation);
    this.transition = null;
    this.publishCamera(this.destination);
  }

  fit(rotation: Matrix3 = this.destination.rotation): void {
    this.animateTo(this.adoptFit(rotation));
  }

  /** Stops inertia and suspends refitting while a finger is down. */
  hold(): void {
    this.isHeld = true;
    this.velocity = null;
  }

  release(): void {
    this.isHeld = false;
  }

  rotate(deltaX: number, deltaY: number): void {
    this.applyMove((camera) => rotateCamera(camera, deltaX, deltaY));
  }

  /** Zooms by `factor` about `from`, and moves what is drawn there to `to`. */
  pinch(from: ScreenPoint, to: ScreenPoint, factor: number): void {
    const [minScale, maxScale] = getScaleLimits(this.fittedScale, this.content, this.frame);
    const limitedFactor = clampValue(this.destination.scale * factor, minScale, maxScale) / this.destination.scale;
    this.isZoomedOrPanned = true;
    this.applyMove((camera) => panCamera(zoomCamera(camera, limitedFactor, from), to.x - from.x, to.y - from.y));
  }

  /** Continues a rotation that was released at `velocity`, in points per second. */
  startInertia(velocity: ScreenPoint): void {
    const speed = Math.hypot(velocity.x, velocity.y);
    if (this.isMotionReduced || speed < INERTIA_START_SPEED) return;
    const limit = Math.min(1, INERTIA_MAX_SPEED / speed);
    this.velocity = { x: velocity.x * limit, y: velocity.y * limit };
    this.requestFrame();
  }

  private needsRefit(): boolean {
    if (this.fittedContent === EMPTY_CONTENT) return true;
    const before = fitCamera(this.destination.rotation, this.fittedContent, this.frame);
    const after = fitCamera(this.destination.rotation, this.content, this.frame);
    const tolerance = this.isZoomedOrPanned ? REFIT_TOLERANCE_AFTER_ZOOM : REFIT_TOLERANCE;
    const scaleRatio = after.scale / before.scale;
    const shiftPoints = computeDistance(before.target, after.target) * before.scale;
    return (
      scaleRatio < tolerance.minScaleRatio ||
      scaleRatio > tolerance.maxScaleRatio ||
      shiftPoints > tolerance.shiftFraction * Math.min(this.frame.width, this.frame.height)
    );
  }

  private computeFit(rotation: Matrix3, content: FitContent): Camera {
    return clearObstacles(fitCamera(rotation, content, this.frame), content, this.obstacles);
  }

  private adoptFit(rotation: Matrix3): Camera {
    const camera = this.computeFit(rotation, this.content);
    this.fittedContent = this.content;
    this.fittedScale = camera.scale;
    this.isZoomedOrPanned = false;
    this.velocity = null;
    return camera;
  }

  /** Applies `move` to both ends of a running transition, so that a gesture need not wait for it. */
  private applyMove(move: (camera: Camera) => Camera): void {
    this.destination = move(this.destination);
    if (this.transition) this.transition.start = move(this.transition.start);
    else this.publishCamera(this.destination);
  }

  private animateTo(destination: Camera): void {
    this.destination = destination;
    if (this.isMotionReduced) return this.publishCamera(destination);
    this.transition = { start: this.camera, elapsedMs: 0 };
    this.requestFrame();
  }

  private publishCamera(camera: Camera): void {
    this.camera = camera;
    this.listeners.forEach((listener) => listener());
  }

  private requestFrame(previousTimeMs?: number): void {
    if (this.isFramePending || (!this.transition && !this.velocity)) return;
    this.isFramePending = true;
    this.scheduleFrame((timeMs) => {
      this.isFramePending = false;
      const durationMs = previousTimeMs === undefined ? FIRST_FRAME_DURATION_MS : timeMs - previousTimeMs;
      this.advanceInertia(durationMs);
      this.advanceTransition(durationMs);
      this.requestFrame(timeMs);
    });
  }

  private advanceInertia(durationMs: number): void {
    if (!this.velocity) return;
    const { x, y } = this.velocity;
    const decay = Math.exp(-durationMs / INERTIA_TIME_CONSTANT_MS);
    // The exact integral of the decay, so that the total turn does not depend on the frame rate.
    const travelSeconds = ((1 - decay) * INERTIA_TIME_CONSTANT_MS) / 1000;
    this.velocity = Math.hypot(x, y) * decay > INERTIA_STOP_SPEED ? { x: x * decay, y: y * decay } : null;
    this.rotate(x * travelSeconds, y * travelSeconds);
  }

  private advanceTransition(durationMs: number): void {
    if (!this.transition) return;
    this.transition.elapsedMs += durationMs;
    const progress = this.transition.elapsedMs / TRANSITION_DURATION_MS;
    if (progress < 1) {
      this.publishCamera(interpolateCameras(this.transition.start, this.destination, applyCubicEaseOut(progress)));
    } else {
      this.transition = null;
      this.publishCamera(this.destination);
    }
  }
}
