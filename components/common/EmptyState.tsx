import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles } from '../../context/theme';
import { getErrorText } from '../../src/data/error-text';
import { useIsLowLayout } from '../../src/hooks/useIsLowLayout';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { ICONS } from './icons';
import type { LabeledAction } from './Notice';

interface EmptyStateProps {
  readonly icon: string;
  readonly title: string;
  /** Says what to do next. */
  readonly message: string;
  readonly action?: LabeledAction;
  readonly children?: ReactNode;
}

/** Fills and centers in the space that is left. */
export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const isLow = useIsLowLayout();
  const isFailure = icon === ICONS.warning;
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {!isLow && (
        <View style={[styles.badge, isFailure && styles.failureBadge]}>
          <Icon path={icon} size={32} color={isFailure ? 'error' : 'onPrimaryContainer'} />
        </View>
      )}
      <AppText variant="sheetTitle" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </ScrollView>
  );
}

export interface ErrorStateProps {
  readonly title: string;
  readonly error: unknown;
  readonly onRetry: () => void;
}

export function describeFailure({ title, error, onRetry }: ErrorStateProps): Omit<EmptyStateProps, 'children'> {
  return { icon: ICONS.warning, title, message: getErrorText(error), action: { label: 'Try again', onPress: onRetry } };
}

export function ErrorState(props: ErrorStateProps): ReactElement {
  return <EmptyState {...describeFailure(props)} />;
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1, padding: 24, alignItems: 'center', justifyContent: 'center', gap: 8 },
  badge: {
    width: 68,
    height: 68,
    marginBottom: 8,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  failureBadge: { backgroundColor: colors.errorContainer },
  text: { maxWidth: 340, textAlign: 'center' },
  action: { marginTop: 12, minWidth: 180, paddingHorizontal: 20 },
}));
