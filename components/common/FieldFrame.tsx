import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, RADII } from '../../context/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ICONS } from './icons';

interface FieldFrameProps {
  readonly label: string;
  readonly error?: string | null;
  readonly isFocused?: boolean;
  readonly isLocked?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Places a field's value under its label. The value fills the frame, so that the whole frame takes the tap. */
export const FIELD_VALUE_INSETS = { paddingTop: 24, paddingBottom: 8, paddingHorizontal: 11 } as const;

/** The outline, label and error that all fields share. */
export function FieldFrame({ label, error, isFocused, isLocked, style, children }: FieldFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={style}>
      <View style={[styles.frame, isLocked && styles.locked]}>
        {children}
        <View style={[styles.labelRow, isLocked && styles.lockedLabelRow]} aria-hidden>
          <AppText
            variant="caption"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.1}
            style={styles.label}
          >
            {label}
          </AppText>
          {isLocked && <Icon path={ICONS.lock} size={13} color="secondaryText" />}
        </View>
        {(isFocused || Boolean(error)) && <View style={[styles.ring, Boolean(error) && styles.errorRing]} />}
      </View>
      {error ? (
        <AppText variant="caption" color="error" role="alert" style={styles.error}>
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { borderRadius: RADII.field, borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  locked: { borderColor: colors.surfaceVariant, backgroundColor: colors.surfaceVariant },
  labelRow: {
    position: 'absolute',
    top: 7,
    left: 11,
    right: 4,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  lockedLabelRow: { right: 10 },
  label: { flex: 1 },
  ring: {
    position: 'absolute',
    inset: -1,
    borderRadius: RADII.field,
    borderWidth: 2,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
  errorRing: { borderColor: colors.error },
  error: { marginTop: 4, marginHorizontal: 4 },
}));
