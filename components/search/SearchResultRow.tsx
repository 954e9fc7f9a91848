import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, RADII } from '../../context/theme';
import { getErrorText } from '../../src/data/error-text';
import { formatRowTexts } from '../../src/data/search-rows';
import type { SearchRow } from '../../src/data/services/backend-contract';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ICONS } from '../common/icons';
import { Notice } from '../common/Notice';
import { Spinner } from '../common/Spinner';
import { Touchable } from '../common/Touchable';
import { OverbarText } from '../lattice/OverbarText';

interface SearchResultRowProps {
  readonly row: SearchRow;
  readonly isLoading: boolean;
  /** Null unless loading this row failed. */
  readonly error: unknown;
  readonly onLoad: () => void;
}

export function SearchResultRow({ row, isLoading, error, onLoad }: SearchResultRowProps): ReactElement {
  const styles = useStyles();
  const { title, preview, credit } = formatRowTexts(row);
  return (
    <Card>
      <Touchable
        label={`${title}, ${preview}, ${credit}`}
        accessibilityHint="Opens as a new project"
        aria-busy={isLoading}
        onPress={isLoading ? undefined : onLoad}
        style={styles.row}
      >
        <View style={styles.badge}>
          <Icon path={row.source === 'pubchem' ? ICONS.molecule : ICONS.crystal} color="onPrimaryContainer" />
        </View>
        <View style={styles.texts}>
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          {row.source === 'pubchem' ? (
            <AppText variant="secondary" color="text">
              {preview}
            </AppText>
          ) : (
            <View style={styles.details}>
              {preview.split(/(?<=·) /).map((detail, index) => (
                <OverbarText key={index} text={detail} variant="secondary" />
              ))}
            </View>
          )}
          <AppText variant="caption">{credit}</AppText>
        </View>
        {isLoading ? <Spinner /> : <Icon path={ICONS.import} color="primary" />}
      </Touchable>
      {error !== null && (
        <Notice
          tone="error"
          message={getErrorText(error)}
          action={{ label: 'Retry', onPress: onLoad }}
          style={styles.error}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { padding: 12, flexDirection: 'row', alignItems: 'center', gap: 12 },
  badge: {
    width: 44,
    height: 44,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  error: { marginHorizontal: 12, marginBottom: 12 },
}));
