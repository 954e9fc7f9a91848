import type { AnalysisTool, ToolResult } from '../../src/data/analysis/tool-settings';
import type { SharedFile } from '../../src/data/services/files';
import type { CsvPreamble, CsvTable } from '../../src/utils/analysis/export/csv';
import type { FigureBuilder } from '../../src/utils/figure/figure';

export interface ReportTable {
  /** Such as "Peaks". It is also part of the file name. */
  readonly name: string;
  readonly description: string;
  readonly tabulate: () => CsvTable;
}

/** A format that only one tool has. */
interface ReportFile {
  readonly label: string;
  readonly description: string;
  readonly buildFile: () => SharedFile;
}

/** A result, with everything that saving and exporting it needs. */
export interface ResultReport<Tool extends AnalysisTool> {
  readonly result: ToolResult<Tool>;
  /** The parameters in a few words, for the list of saved results. */
  readonly description: string;
  /** Follows the project's name in the file names of pictures. */
  readonly name: string;
  readonly parameters: CsvPreamble;
  readonly tables: readonly ReportTable[];
  readonly files?: readonly ReportFile[];
  readonly buildFigure: FigureBuilder;
  readonly isSquare?: boolean;
}
