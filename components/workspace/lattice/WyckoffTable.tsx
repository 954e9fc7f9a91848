import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../../context/theme';
import { getSite } from '../../../src/utils/structure/structure';
import type { Crystal } from '../../../src/utils/structure/types';
import type { WyckoffSite } from '../../../src/utils/symmetry/symmetry-dataset';
import { formatCount, formatNumber } from '../../../src/utils/text/number-text';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { OverbarText } from '../../lattice/OverbarText';

const MAX_ROW_COUNT = 60;
const COLUMNS = [
  { title: 'Site', weight: 1.8 },
  { title: 'Wyckoff', weight: 2.9 },
  { title: 'Symm.', weight: 2.6, hasOverbars: true },
  { title: 'x, y, z', weight: 6 },
];

function Row({ cells, isHeader = false }: { cells: readonly string[]; isHeader?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={cells.join(', ')} style={[styles.row, isHeader && styles.header]}>
      {COLUMNS.map(({ title, weight, hasOverbars }, index) => (
        <View key={title} style={{ flex: weight }}>
          {hasOverbars && !isHeader ? (
            <OverbarText text={cells[index]} variant="secondary" />
          ) : (
            <AppText variant={isHeader ? 'caption' : 'secondary'} color={isHeader ? undefined : 'text'}>
              {cells[index]}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

export function WyckoffTable({ crystal, sites }: { crystal: Crystal; sites: readonly WyckoffSite[] }): ReactElement {
  return (
    <>
      <Card>
        <Row cells={COLUMNS.map(({ title }) => title)} isHeader />
        {sites.slice(0, MAX_ROW_COUNT).map(({ siteId, multiplicity, letter, siteSymmetry, position }) => {
          const elements = getSite(crystal, siteId).species.map(({ element }) => element);
          const coordinates = position.map((value) => formatNumber(value, 4));
          return (
            <Row
              key={siteId}
              cells={[elements.join('/'), `${multiplicity}${letter}`, siteSymmetry, coordinates.join(', ')]}
            />
          );
        })}
      </Card>
      {sites.length > MAX_ROW_COUNT && (
        <AppText variant="secondary">{`The first ${MAX_ROW_COUNT} of ${formatCount(sites.length, 'independent site')}.`}</AppText>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    flexDirection: 'row',
    gap: 4,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
  header: { borderTopWidth: 0, backgroundColor: colors.surfaceVariant },
}));
