import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, TOUCH_TARGET } from '../../context/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  readonly label: string;
  readonly description?: string;
  /** An icon or color swatch before the label. */
  readonly leading?: ReactNode;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
  readonly isDisabled?: boolean;
}

export function SwitchRow({ label, description, leading, isOn, onChange, isDisabled }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      accessibilityHint={description}
      role="switch"
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      {leading}
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        {description !== undefined && <AppText variant="secondary">{description}</AppText>}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, paddingVertical: 4 },
  track: {
    width: 46,
    height: 28,
    padding: 3,
    borderRadius: 14,
    backgroundColor: colors.inactiveTrack,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.25)',
  },
}));
