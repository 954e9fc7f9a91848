/** The plot of the mean squared displacement, with the line and the window of the diffusion fit. */
import type { PlotSpec } from '../../figure/plot-layout';
import { createFitWindow, fitDiffusion, type DiffusionFit, type FitWindow } from '../diffusion';
import type { MsdCurves } from '../mean-squared-displacement';

export interface MsdDisplay {
  /** Between stored frames. Without it the axis counts frames, and there is no diffusion coefficient. */
  readonly timeStepFemtoseconds: number | null;
  /** The fit window, in fractions of the longest lag. */
  readonly fitStartFraction: number;
  readonly fitEndFraction: number;
}

/** Short lags are ballistic and long lags average over few time origins, so the window lies between them. */
export const DEFAULT_MSD_DISPLAY: MsdDisplay = {
  timeStepFemtoseconds: null,
  fitStartFraction: 0.1,
  fitEndFraction: 0.5,
};

interface FittedCurve {
  readonly label: string;
  readonly values: readonly number[];
  readonly fit: DiffusionFit;
}

export interface MsdAnalysis {
  /** The lag of each point, in `unit`. */
  readonly lags: readonly number[];
  readonly unit: 'ps' | 'frames';
  /** 2 along a slab, 1 along a wire, and otherwise 3. */
  readonly dimensionCount: number;
  readonly window: FitWindow;
  /** The total, then each element if there are several. */
  readonly curves: readonly FittedCurve[];
}

/** By dimension count, from 1. */
const Y_LABELS = ['Axial MSD (Å²)', 'In-plane MSD (Å²)', 'MSD (Å²)'];
const FIT_COLOR_INDEX = 1;
const PICOSECONDS_PER_FEMTOSECOND = 0.001;

export function analyzeMsd(
  { frameStride, dimensionCount = 3, total, elements }: MsdCurves,
  display: MsdDisplay,
): MsdAnalysis {
  const { timeStepFemtoseconds: timeStep } = display;
  const lagStep = frameStride * (timeStep === null ? 1 : timeStep * PICOSECONDS_PER_FEMTOSECOND);
  const window = createFitWindow(total.length, display.fitStartFraction, display.fitEndFraction);
  const curves = [{ element: 'Total', values: total }, ...(elements.length > 1 ? elements : [])];
  return {
    lags: total.map((_, index) => index * lagStep),
    unit: timeStep === null ? 'frames' : 'ps',
    dimensionCount,
    window,
    curves: curves.map(({ element, values }) => ({
      label: element,
      values,
      fit: fitDiffusion(values, window, frameStride * (timeStep ?? NaN), dimensionCount),
    })),
  };
}

export function buildMsdPlot({ lags, unit, dimensionCount, window, curves }: MsdAnalysis): PlotSpec {
  const { startIndex, endIndex } = window;
  const { intercept, slope } = curves[0].fit;
  const band = [lags[startIndex], lags[endIndex]] as const;
  const fitValues = [startIndex, endIndex].map((index) => intercept + slope * index);
  return {
    xLabel: `Lag time (${unit})`,
    yLabel: Y_LABELS[dimensionCount - 1],
    xLimits: [0, lags[lags.length - 1]],
    band,
    series: [
      { label: 'Fit', x: band, y: fitValues, style: 'dashed', colorIndex: FIT_COLOR_INDEX },
      ...curves.map(({ label, values }, index) => ({
        label,
        x: lags,
        y: values,
        colorIndex: index < FIT_COLOR_INDEX ? index : index + 1,
      })),
    ],
  };
}
