/** What each analysis tool holds: `parameters` feed its job, `display` does not, and `result` is what the job returns. */
import type { ElectronPattern } from '../../utils/analysis/electron-diffraction';
import { DEFAULT_ELECTRON_PARAMETERS, type ElectronParameters } from '../../utils/analysis/electron-optics';
import { DEFAULT_MSD_DISPLAY, type MsdDisplay } from '../../utils/analysis/figures/msd-plot';
import { DEFAULT_POWDER_DISPLAY, type PowderDisplay } from '../../utils/analysis/figures/powder-plot';
import { DEFAULT_RDF_DISPLAY, type RdfDisplay } from '../../utils/analysis/figures/rdf-plot';
import type { MsdCurves } from '../../utils/analysis/mean-squared-displacement';
import { DEFAULT_POWDER_PARAMETERS, type PowderParameters } from '../../utils/analysis/powder-parameters';
import type { PowderPattern } from '../../utils/analysis/powder-pattern';
import {
  DEFAULT_RDF_PARAMETERS,
  type PairHistogram,
  type RdfParameters,
} from '../../utils/analysis/radial-distribution';
import type { BrillouinZone } from '../../utils/analysis/zone/brillouin-zone';
import type { CellParameters } from '../../utils/geometry/cell';

interface TrajectoryParameters extends RdfParameters {
  readonly view: 'frames' | 'rdf' | 'msd';
  readonly frameIndex: number;
  /** Whether the RDF is that of all frames. */
  readonly averagesFrames: boolean;
  /** Whether the MSD is averaged over time origins. */
  readonly averagesOrigins: boolean;
  readonly assignedCell: CellParameters | null;
}

interface ToolTypes {
  xrd: { parameters: PowderParameters; display: PowderDisplay; result: PowderPattern };
  rdf: { parameters: RdfParameters; display: RdfDisplay; result: PairHistogram };
  ed: { parameters: ElectronParameters; display: object; result: ElectronPattern };
  bz: { parameters: object; display: object; result: BrillouinZone };
  traj: { parameters: TrajectoryParameters; display: RdfDisplay & MsdDisplay; result: PairHistogram | MsdCurves };
}

export type AnalysisTool = keyof ToolTypes;
export type ToolResult<Tool extends AnalysisTool> = ToolTypes[Tool]['result'];

export interface ToolSettings<Tool extends AnalysisTool> {
  readonly parameters: ToolTypes[Tool]['parameters'];
  readonly display: ToolTypes[Tool]['display'];
}

export type SettingsByTool = { readonly [Tool in AnalysisTool]: ToolSettings<Tool> };

export const DEFAULT_SETTINGS: SettingsByTool = {
  xrd: { parameters: DEFAULT_POWDER_PARAMETERS, display: DEFAULT_POWDER_DISPLAY },
  rdf: { parameters: DEFAULT_RDF_PARAMETERS, display: DEFAULT_RDF_DISPLAY },
  ed: { parameters: DEFAULT_ELECTRON_PARAMETERS, display: {} },
  bz: { parameters: {}, display: {} },
  traj: {
    parameters: {
      ...DEFAULT_RDF_PARAMETERS,
      view: 'frames',
      frameIndex: 0,
      averagesFrames: false,
      averagesOrigins: true,
      assignedCell: null,
    },
    display: { ...DEFAULT_RDF_DISPLAY, ...DEFAULT_MSD_DISPLAY },
  },
};
