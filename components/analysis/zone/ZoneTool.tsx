import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToolSession } from '../../../src/hooks/useAnalysisSessions';
import { useCameraController } from '../../../src/hooks/useCameraController';
import { useResultSelection } from '../../../src/hooks/useResultSelection';
import { useToolJob } from '../../../src/hooks/useToolJob';
import { formatPath, formatPointLabel, getLatticeName } from '../../../src/utils/analysis/zone/zone-labels';
import { isCrystal } from '../../../src/utils/structure/structure';
import { formatDecimal } from '../../../src/utils/text/number-text';
import { AppText } from '../../common/AppText';
import { FigureCard } from '../FigureCard';
import { JobStatus } from '../JobStatus';
import { ToolLayout } from '../ToolLayout';
import { buildZoneReport } from './zone-report';
import { ZoneView } from './ZoneView';

const COLUMNS = [{ title: 'Point', weight: 0.7 }, { title: 'k₁' }, { title: 'k₂' }, { title: 'k₃' }];

export function ZoneTool({ session }: { session: ToolSession<'bz'> }): ReactElement {
  const { structure, project } = session.document;
  const input = useMemo(() => (isCrystal(structure) ? { crystal: structure } : null), [structure]);
  const job = useToolJob('computeBrillouinZone', input, session.savedResult?.result);
  const zone = job.result;
  const points = zone?.points ?? [];
  const [selectedIndex, setSelectedIndex] = useResultSelection<number>(zone);
  const controller = useCameraController();

  const caption = zone && (
    <View style={styles.caption}>
      <AppText variant="strong" maxFontSizeMultiplier={1.3}>
        {formatPath(zone.path)}
      </AppText>
      <AppText variant="secondary" maxFontSizeMultiplier={1.3}>
        {`${getLatticeName(zone)}\u00a0· ${zone.faces.length}\u00a0faces\u00a0·\u00a0${zone.vertices.length}\u00a0vertices`}
      </AppText>
    </View>
  );
  return (
    <ToolLayout
      session={session}
      figureHeight={340}
      figure={
        <FigureCard footer={caption}>
          {zone ? (
            <ZoneView zone={zone} controller={controller} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
          ) : (
            <JobStatus job={job} />
          )}
        </FigureCard>
      }
      table={{
        columns: COLUMNS,
        rowCount: points.length,
        getCells: (index) => [
          formatPointLabel(points[index].label),
          ...points[index].fractional.map((value) => formatDecimal(value, 4)),
        ],
        selectedIndex,
        onSelect: setSelectedIndex,
      }}
      report={zone && buildZoneReport(zone, project.name, controller.getCamera)}
    />
  );
}

const styles = StyleSheet.create({ caption: { paddingHorizontal: 14, paddingBottom: 12, gap: 2 } });
