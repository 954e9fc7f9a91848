import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SIDE_PANEL_WIDTH } from '../../context/theme';
import { isResultOutdated } from '../../src/data/analysis/saved-result';
import type { AnalysisTool } from '../../src/data/analysis/tool-settings';
import type { ToolSession } from '../../src/hooks/useAnalysisSessions';
import { useIsWideLayout } from '../../src/hooks/useIsWideLayout';
import { formatRelativeDate } from '../../src/utils/text/date-text';
import { ICONS } from '../common/icons';
import { Notice } from '../common/Notice';
import type { ResultReport } from './result-report';
import { ResultActions } from './ResultActions';
import { ResultTable, type TableSpec } from './ResultTable';
import { findPeriodicityNote } from './tools';

interface ToolLayoutProps<Tool extends AnalysisTool> {
  readonly session: ToolSession<Tool>;
  readonly fields?: ReactNode;
  /** A `FigureCard`. */
  readonly figure: ReactElement;
  /** Its height on a phone. */
  readonly figureHeight: number;
  readonly table: TableSpec;
  /** Null while there is nothing to save or export. */
  readonly report: ResultReport<Tool> | null;
}

/** What the title, chips, one row of fields, three table rows, the actions and the tab bar take beside the figure. */
const RESERVED_HEIGHT = 470;
/** A trajectory also has its choice of view and its cell. */
const TRAJECTORY_FIELDS_HEIGHT = 118;
const MIN_WIDE_HEIGHT = 600;
/** A narrower window, such as an upright tablet, stacks the figure on the table. */
const MIN_TWO_COLUMN_ASPECT_RATIO = 1.1;
const MIN_COLUMN_WIDTH = 330;
const STACKED_FIGURE_SHARE = 0.46;

function useHasTwoColumns(): boolean {
  const { width, height } = useWindowDimensions();
  return width > MIN_TWO_COLUMN_ASPECT_RATIO * height && width >= 2 * MIN_COLUMN_WIDTH;
}

function SessionNotices<Tool extends AnalysisTool>({ session }: { session: ToolSession<Tool> }): ReactElement | null {
  const { document, tool, savedResult, closeSavedResult } = session;
  if (!savedResult) {
    const note = findPeriodicityNote(document, tool);
    return note === null ? null : <Notice message={note} />;
  }
  const isOutdated = isResultOutdated(document, savedResult);
  return (
    <Notice
      tone={isOutdated ? 'error' : 'info'}
      icon={isOutdated ? ICONS.warning : ICONS.save}
      message={`Saved · ${formatRelativeDate(savedResult.createdAt)}${isOutdated ? '. The structure has changed since.' : ''}`}
      action={{ label: 'Recalculate', onPress: closeSavedResult }}
    />
  );
}

/** Arranges a tool in two columns on a wide screen, and otherwise in one, which scrolls whole if it is short. */
export function ToolLayout<Tool extends AnalysisTool>(props: ToolLayoutProps<Tool>): ReactElement {
  const { session, fields, figure, table, report } = props;
  const { height, fontScale } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const hasTwoColumns = useHasTwoColumns();
  const figureHeight = isWide ? STACKED_FIGURE_SHARE * height : props.figureHeight + 60 * Math.max(fontScale - 1, 0);
  const insets = useSafeAreaInsets();
  const safeHeight = height - insets.top - insets.bottom;
  const reservedHeight = RESERVED_HEIGHT + (session.tool === 'traj' ? TRAJECTORY_FIELDS_HEIGHT : 0);
  const isShort = hasTwoColumns
    ? safeHeight < MIN_WIDE_HEIGHT * fontScale
    : safeHeight - figureHeight < reservedHeight * fontScale;
  const header = (
    <View style={styles.header}>
      <SessionNotices session={session} />
      {fields}
      {!hasTwoColumns && <View style={{ height: figureHeight }}>{figure}</View>}
    </View>
  );
  const hasHeader =
    !hasTwoColumns || Boolean(fields ?? session.savedResult ?? findPeriodicityNote(session.document, session.tool));
  return (
    <View style={styles.layout}>
      {hasTwoColumns && <View style={styles.column}>{figure}</View>}
      <View style={hasTwoColumns ? styles.sideColumn : styles.column}>
        {!isShort && hasHeader && header}
        <ResultTable table={table} header={isShort && hasHeader ? header : undefined} />
        <ResultActions session={session} report={report} />
      </View>
    </View>
  );
}

interface FullFigureLayoutProps {
  readonly fields: ReactElement;
  /** Shown only in the two-column layout. */
  readonly table: TableSpec;
  readonly children: ReactNode;
}

/** For a view with nothing to save: the figure takes all the space that the fields leave. */
export function FullFigureLayout({ fields, table, children }: FullFigureLayoutProps): ReactElement {
  const hasTwoColumns = useHasTwoColumns();
  return (
    <View style={styles.layout}>
      {hasTwoColumns && <View style={styles.column}>{children}</View>}
      <View style={hasTwoColumns ? styles.sideColumn : styles.column}>
        {fields}
        {hasTwoColumns ? <ResultTable table={table} /> : children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: {
    flex: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 6,
    paddingBottom: 10,
    flexDirection: 'row',
    gap: SCREEN_MARGIN,
  },
  column: { flex: 1, gap: 10 },
  sideColumn: { width: '48%', maxWidth: SIDE_PANEL_WIDTH - 2 * SCREEN_MARGIN, gap: 10 },
  header: { gap: 10 },
});
