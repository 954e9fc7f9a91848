import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AnalysisTool } from '../../src/data/analysis/tool-settings';
import type { SharedFile } from '../../src/data/services/files';
import { useFileSharing } from '../../src/hooks/useFileSharing';
import { writeCsv } from '../../src/utils/analysis/export/csv';
import { writeSvg } from '../../src/utils/figure/svg-writer';
import { createFileName } from '../../src/utils/formats/file-name';
import { Card } from '../common/Card';
import { ICONS } from '../common/icons';
import { ListRow } from '../common/ListRow';
import { Panel } from '../common/Panel';
import { showErrorToast } from '../common/toast';
import { FigurePreview, type FigurePreviewHandle } from '../plot/FigurePreview';
import { FIGURE_PALETTES } from '../plot/palette';
import type { ReportTable, ResultReport } from './result-report';

interface ResultExportPanelProps {
  readonly projectName: string;
  readonly report: ResultReport<AnalysisTool>;
  readonly onClose: () => void;
}

const WIDE_SIZE = { width: 560, height: 340 };
const SQUARE_SIZE = { width: 440, height: 440 };
const MAX_PREVIEW_HEIGHT = 220;

/** Pictures are drawn on white, for print, whatever the theme. */
export function ResultExportPanel({ projectName, report, onClose }: ResultExportPanelProps): ReactElement {
  const sharing = useFileSharing();
  const { buildFigure, isSquare } = report;
  const figure = useMemo(
    () => buildFigure(isSquare ? SQUARE_SIZE : WIDE_SIZE, FIGURE_PALETTES.light),
    [buildFigure, isSquare],
  );
  const previewRef = useRef<FigurePreviewHandle>(null);
  const getFileName = (name: string, extension: string): string =>
    createFileName(`${projectName.slice(0, 40)} ${name}`, extension);

  function shareFile(buildFile: () => SharedFile | Promise<SharedFile>): void {
    sharing.shareFile(buildFile).catch(showErrorToast);
  }

  function buildCsvFile({ name, tabulate }: ReportTable): SharedFile {
    const content = writeCsv([['project', projectName], ...report.parameters], tabulate());
    return { name: getFileName(name, 'csv'), mimeType: 'text/csv', content };
  }

  async function buildPngFile(): Promise<SharedFile> {
    if (!previewRef.current) throw new Error('the preview is not mounted');
    const content = await previewRef.current.capturePng();
    return { name: getFileName(report.name, 'png'), mimeType: 'image/png', content };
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
        <FigurePreview ref={previewRef} figure={figure} />
      </Card>
      <View style={styles.choices}>
        {report.files?.map(({ label, description, buildFile }) => (
          <ListRow
            key={label}
            label={label}
            description={description}
            icon={ICONS.crystal}
            isDisabled={sharing.isSharing}
            onPress={() => shareFile(buildFile)}
          />
        ))}
        {report.tables.map((table) => (
          <ListRow
            key={table.name}
            label={`${table.name} (CSV)`}
            description={table.description}
            icon={ICONS.file}
            isDisabled={sharing.isSharing}
            onPress={() => shareFile(() => buildCsvFile(table))}
          />
        ))}
        <ListRow
          label="Picture (PNG)"
          description="For slides and messages"
          icon={ICONS.image}
          isDisabled={sharing.isSharing}
          onPress={() => shareFile(buildPngFile)}
        />
        <ListRow
          label="Picture (SVG)"
          description="Sharp at any size, for print and editing"
          icon={ICONS.image}
          isDisabled={sharing.isSharing}
          onPress={() => shareFile(buildSvgFile)}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', alignSelf: 'center' },
  choices: { marginHorizontal: -8 },
});
