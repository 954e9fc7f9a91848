import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';

import { useServices } from '../../context/services';
import type { AnalysisTool } from '../../src/data/analysis/tool-settings';
import type { SharedFile } from '../../src/data/services/files';
import { writeCsv } from '../../src/utils/analysis/export/csv';
import { decodeBase64 } from '../../src/utils/encoding/base64';
import type { Figure } from '../../src/utils/figure/figure';
import { writeSvg } from '../../src/utils/figure/svg-writer';
import { createFileName } from '../../src/utils/formats/write-structure-file';
import { Card } from '../common/Card';
import { ICONS } from '../common/icons';
import { ListRow } from '../common/ListRow';
import { Panel } from '../common/Panel';
import { showErrorToast } from '../common/toast';
import { FigureDrawing } from '../plot/FigureDrawing';
import { FIGURE_PALETTES } from '../plot/palette';
import type { ReportTable, ResultReport } from './result-report';

interface ResultExportPanelProps {
  readonly projectName: string;
  readonly report: ResultReport<AnalysisTool>;
  readonly onClose: () => void;
}

const WIDE_SIZE = { width: 560, height: 340 };
const SQUARE_SIZE = { width: 440, height: 440 };
/** iOS multiplies this by the screen's own scale. */
const PNG_SCALE = 2.5;
const MAX_PREVIEW_HEIGHT = 220;

function capturePng(svg: Svg | null, { width, height }: Figure): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    if (!svg) return reject(new Error('the preview is not mounted'));
    svg.toDataURL(
      (base64) =>
        base64 ? resolve(new Uint8Array(decodeBase64(base64))) : reject(new Error('toDataURL gave no image')),
      { width: PNG_SCALE * width, height: PNG_SCALE * height },
    );
  });
}

/** Pictures are drawn on white, for print, whatever the theme. */
export function ResultExportPanel({ projectName, report, onClose }: ResultExportPanelProps): ReactElement {
  const { files } = useServices();
  const { buildFigure, isSquare } = report;
  const figure = useMemo(
    () => buildFigure(isSquare ? SQUARE_SIZE : WIDE_SIZE, FIGURE_PALETTES.light),
    [buildFigure, isSquare],
  );
  const svgRef = useRef<Svg>(null);
  const [isSharing, setIsSharing] = useState(false);
  const getFileName = (name: string, extension: string): string =>
    createFileName(`${projectName.slice(0, 40)} ${name}`, extension);

  async function shareFile(buildFile: () => SharedFile | Promise<SharedFile>): Promise<void> {
    setIsSharing(true);
    try {
      await files.shareFile(await buildFile());
    } catch (error) {
      showErrorToast(error);
    }
    setIsSharing(false);
  }

  function buildCsvFile({ name, tabulate }: ReportTable): SharedFile {
    const content = writeCsv([['project', projectName], ...report.parameters], tabulate());
    return { name: getFileName(name, 'csv'), mimeType: 'text/csv', content };
  }

  async function buildPngFile(): Promise<SharedFile> {
    return {
      name: getFileName(report.name, 'png'),
      mimeType: 'image/png',
      content: await capturePng(svgRef.current, figure),
    };
  }

  function buildSvgFile(): SharedFile {
    return { name: getFileName(report.name, 'svg'), mimeType: 'image/svg+xml', content: writeSvg(figure) };
  }

  const aspectRatio = figure.width / figure.height;
  return (
    <Panel title="Export result" onClose={onClose}>
      <Card
        accessible
        role="img"
        aria-label="Preview of the picture"
        style={[styles.preview, { aspectRatio, maxWidth: MAX_PREVIEW_HEIGHT * aspectRatio }]}
      >
        <FigureDrawing ref={svgRef} figure={figure} />
      </Card>
      <View style={styles.choices}>
        {report.files?.map(({ label, description, buildFile }) => (
          <ListRow
            key={label}
            label={label}
            description={description}
            icon={ICONS.crystal}
            isDisabled={isSharing}
            onPress={() => void shareFile(buildFile)}
          />
        ))}
        {report.tables.map((table) => (
          <ListRow
            key={table.name}
            label={`${table.name} (CSV)`}
            description={table.description}
            icon={ICONS.file}
            isDisabled={isSharing}
            onPress={() => void shareFile(() => buildCsvFile(table))}
          />
        ))}
        <ListRow
          label="Picture (PNG)"
          description="For slides and messages"
          icon={ICONS.image}
          isDisabled={isSharing}
          onPress={() => void shareFile(buildPngFile)}
        />
        <ListRow
          label="Picture (SVG)"
          description="Sharp at any size, for print and editing"
          icon={ICONS.image}
          isDisabled={isSharing}
          onPress={() => void shareFile(buildSvgFile)}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', alignSelf: 'center' },
  choices: { marginHorizontal: -8 },
});
