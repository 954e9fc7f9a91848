import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, RADII, SCREEN_MARGIN, SIDE_PANEL_WIDTH, TOUCH_TARGET } from '../../context/theme';
import type { FieldList } from '../../src/utils/orbitals/field-list';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { ICONS } from '../common/icons';
import { FieldTable } from './FieldTable';
import { CHEVRON_UP_ICON } from './icons';

const COLLAPSED_ROW_COUNT = 3;
const EXPANDED_ROW_COUNT = 7;

interface ControlPanelProps {
  readonly isBesideView: boolean;
  /** Says where the data comes from. */
  readonly caption: string;
  readonly list: FieldList;
  readonly selectedRowIndex: number;
  readonly onSelect: (rowIndex: number) => void;
  /** The surface controls, below the list. */
  readonly children: ReactNode;
}

/** Always open: below the view on an upright phone, and beside it otherwise. */
export function ControlPanel({ isBesideView, caption, children, ...tableProps }: ControlPanelProps): ReactElement {
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  const { top, right, bottom } = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(false);
  const rowCount = tableProps.list.rows.length;
  const isExpandable = !isBesideView && rowCount > COLLAPSED_ROW_COUNT;
  const bottomRowCount = isExpanded ? EXPANDED_ROW_COUNT : COLLAPSED_ROW_COUNT;
  // The panel's color runs under the system bars, for which the screen has left room.
  const bottomExtension = { marginBottom: -bottom, paddingBottom: bottom + 8 };
  const sideExtension = {
    marginTop: -top,
    paddingTop: top + 4,
    marginRight: -right,
    paddingRight: right + SCREEN_MARGIN,
  };
  return (
    <View style={[styles.panel, bottomExtension, isBesideView ? [styles.side, sideExtension] : styles.bottom]}>
      <View style={styles.captionRow}>
        <AppText
          variant="secondary"
          numberOfLines={isBesideView && rowCount === 1 ? undefined : 2}
          style={styles.caption}
        >
          {caption}
        </AppText>
        {isExpandable && (
          <IconButton
            label={isExpanded ? 'Show fewer orbitals' : 'Show more orbitals'}
            icon={isExpanded ? ICONS.chevronDown : CHEVRON_UP_ICON}
            color="secondaryText"
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.expandButton}
          />
        )}
      </View>
      {rowCount > 1 && (
        <FieldTable
          {...tableProps}
          visibleRowCount={isBesideView ? Math.ceil(windowHeight / TOUCH_TARGET) : bottomRowCount}
        />
      )}
      <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" style={styles.controls}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, backgroundColor: colors.surface },
  bottom: { maxHeight: '70%', borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  side: { width: SIDE_PANEL_WIDTH, maxWidth: '50%', borderLeftWidth: 1, borderColor: colors.outline },
  captionRow: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1, marginVertical: 8 },
  expandButton: { marginRight: -10 },
  controls: { flexGrow: 0, flexShrink: 1 },
}));
