import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, RADII } from '../../context/theme';
import { DomainError } from '../../src/utils/errors';
import { AppText } from '../common/AppText';

/** Characters shown on each side of the fault. */
const CONTEXT_LENGTH = 9;

/** The text around the character that `error` points at, with that character marked. Nothing for other errors. */
export function FaultExcerpt({ text, error }: { text: string; error: unknown }): ReactElement | null {
  const styles = useStyles();
  if (!(error instanceof DomainError) || typeof error.details.index !== 'number') return null;
  const start = error.details.index;
  const end = start + String(error.details.token).length;
  const before = `${start > CONTEXT_LENGTH ? '…' : ''}${text.slice(Math.max(0, start - CONTEXT_LENGTH), start)}`;
  const after = `${text.slice(end, end + CONTEXT_LENGTH)}${text.length > end + CONTEXT_LENGTH ? '…' : ''}`;
  return (
    <View aria-hidden style={styles.excerpt}>
      <AppText variant="fieldValue" numberOfLines={1} ellipsizeMode="head" style={styles.context}>
        {before}
      </AppText>
      <AppText variant="fieldValue" color="onError" testID="fault-token" style={styles.fault}>
        {text.slice(start, end)}
      </AppText>
      <AppText variant="fieldValue" numberOfLines={1} style={styles.context}>
        {after}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  excerpt: {
    marginTop: 4,
    padding: 12,
    borderRadius: RADII.field,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.errorContainer,
  },
  context: { flexShrink: 1, letterSpacing: 1 },
  fault: { minWidth: 18, paddingHorizontal: 3, borderRadius: 5, textAlign: 'center', backgroundColor: colors.error },
}));
