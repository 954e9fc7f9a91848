/** The part of an electron diffraction pattern that is in view. */
import type { ScreenPoint } from '../../camera/camera';
import type { FigureSize } from '../../figure/figure';
import { clampValue } from '../../numbers';

export interface SpotZoom {
  readonly factor: number;
  /** From the center of the figure to the direct beam, in halves of the figure's shorter side. */
  readonly beamOffset: ScreenPoint;
}

export const INITIAL_SPOT_ZOOM: SpotZoom = { factor: 1, beamOffset: { x: 0, y: 0 } };

const MIN_FACTOR = 0.6;
const MAX_FACTOR = 16;

export function getBeamPoint({ beamOffset }: SpotZoom, { width, height }: FigureSize): ScreenPoint {
  const unit = Math.min(width, height) / 2;
  return { x: width / 2 + unit * beamOffset.x, y: height / 2 + unit * beamOffset.y };
}

/** Keeps the view inside what the figure shows at a factor of 1. */
function createClampedZoom(factor: number, beam: ScreenPoint, { width, height }: FigureSize): SpotZoom {
  const unit = Math.min(width, height) / 2;
  function limitOffset(coordinate: number, length: number): number {
    const limit = (Math.max(factor - 1, 0) * length) / 2;
    return clampValue(coordinate - length / 2, -limit, limit) / unit;
  }
  return { factor, beamOffset: { x: limitOffset(beam.x, width), y: limitOffset(beam.y, height) } };
}

/** Magnifies by `change`, keeping what is drawn at `focus` in position. */
export function zoomSpots(zoom: SpotZoom, change: number, focus: ScreenPoint, size: FigureSize): SpotZoom {
  const factor = clampValue(zoom.factor * change, MIN_FACTOR, MAX_FACTOR);
  const ratio = factor / zoom.factor;
  const { x, y } = getBeamPoint(zoom, size);
  return createClampedZoom(factor, { x: focus.x + ratio * (x - focus.x), y: focus.y + ratio * (y - focus.y) }, size);
}

/** Moves the pattern by `shift`, in points. */
export function panSpots(zoom: SpotZoom, shift: ScreenPoint, size: FigureSize): SpotZoom {
  const { x, y } = getBeamPoint(zoom, size);
  return createClampedZoom(zoom.factor, { x: x + shift.x, y: y + shift.y }, size);
}
