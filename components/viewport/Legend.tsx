import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, RADII } from '../../context/theme';
import type { LegendEntry } from '../../src/utils/scene/types';
import { getElement } from '../../src/utils/tables/elements';
import { AppText } from '../common/AppText';

/** Three and a half rows, so that a longer list visibly scrolls. */
const MAX_HEIGHT = 68;

export function Legend({ entries }: { entries: readonly LegendEntry[] }): ReactElement | null {
  const styles = useStyles();
  if (entries.length === 0) return null;
  return (
    <ScrollView style={styles.legend} alwaysBounceVertical={false}>
      <View
        accessible
        role="img"
        aria-label={`Legend: ${entries.map(({ element }) => getElement(element).name).join(', ')}`}
        style={styles.entries}
      >
        {entries.map(({ element, color }) => (
          <View key={element} style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <AppText variant="caption" color="text">
              {element}
            </AppText>
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The backing is invisible on the plain background and keeps the text legible over atoms.
  legend: {
    flexGrow: 0,
    flexShrink: 1,
    maxHeight: MAX_HEIGHT,
    borderRadius: RADII.field,
    backgroundColor: `${colors.background}C0`,
  },
  entries: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 10,
    rowGap: 2,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  swatch: { width: 11, height: 11, borderRadius: 6, borderWidth: 0.5, borderColor: 'rgba(0, 0, 0, 0.25)' },
}));
