import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, RADII, TOUCH_TARGET } from '../../context/theme';
import { AppText, FontScaleLimit } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { ICONS } from './icons';

export interface LabeledAction {
  readonly label: string;
  readonly onPress: () => void;
}

interface NoticeProps {
  readonly message: string;
  readonly tone?: 'info' | 'error';
  readonly icon?: string;
  readonly action?: LabeledAction;
  readonly style?: StyleProp<ViewStyle>;
}

/** A message that stays in the layout. */
export function Notice({ message, tone = 'info', icon, action, style }: NoticeProps): ReactElement {
  const styles = useStyles();
  const isError = tone === 'error';
  return (
    <View role={isError ? 'alert' : 'status'} style={[styles.notice, isError && styles.error, style]}>
      <Icon
        path={icon ?? (isError ? ICONS.warning : ICONS.info)}
        size={19}
        color={isError ? 'error' : 'secondaryText'}
      />
      <AppText variant="secondary" color="text" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <FontScaleLimit value={1.1}>
          <Button {...action} variant="plain" isCompact style={styles.action} />
        </FontScaleLimit>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    borderRadius: RADII.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    backgroundColor: colors.surfaceVariant,
  },
  error: { backgroundColor: colors.errorContainer },
  message: { flex: 1, paddingVertical: 10 },
  action: { marginRight: -12 },
}));
