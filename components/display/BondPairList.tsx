import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET, useTheme } from '../../context/theme';
import type { PairSummary } from '../../src/utils/scene/bonding-summary';
import { getElementColor } from '../../src/utils/scene/colors';
import { formatCount } from '../../src/utils/text/number-text';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { ICONS } from '../common/icons';
import { SwitchRow } from '../common/SwitchRow';
import type { DisplaySectionProps } from './types';

interface BondPairListProps extends DisplaySectionProps {
  readonly pairs: readonly PairSummary[];
}

function PairSwatch({ elements }: Pick<PairSummary, 'elements'>): ReactElement {
  const { colorScheme } = useTheme();
  return (
    <View style={styles.swatch}>
      {elements.map((element, index) => (
        <View key={index} style={[styles.swatchHalf, { backgroundColor: getElementColor(element, colorScheme) }]} />
      ))}
    </View>
  );
}

function describePair({ bondCount, isHiddenByPolyhedra }: PairSummary): string {
  return formatCount(bondCount, 'bond') + (isHiddenByPolyhedra ? ' · not drawn with polyhedra' : '');
}

export function BondPairList({ display: { bondPairs }, onChange, pairs }: BondPairListProps): ReactElement {
  return (
    <View>
      <View style={styles.header}>
        <AppText variant="heading" role="heading">
          Bonds
        </AppText>
        {Object.keys(bondPairs).length > 0 && (
          <Chip
            label="Reset"
            accessibilityLabel="Reset bond pairs"
            icon={ICONS.retry}
            onPress={() => onChange({ bondPairs: {} })}
          />
        )}
      </View>
      {pairs.length === 0 && <AppText variant="secondary">No bonds yet. Use the Bond tool to join two atoms.</AppText>}
      {pairs.map((pair) => (
        <SwitchRow
          key={pair.key}
          label={pair.elements.join('–')}
          description={describePair(pair)}
          leading={<PairSwatch elements={pair.elements} />}
          isOn={pair.isEnabled}
          onChange={(isOn) => onChange({ bondPairs: { ...bondPairs, [pair.key]: isOn } })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  swatch: { width: 32, height: 10, borderRadius: 5, flexDirection: 'row', overflow: 'hidden' },
  swatchHalf: { flex: 1 },
});
