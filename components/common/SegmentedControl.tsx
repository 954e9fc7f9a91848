import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, RADII, TOUCH_TARGET } from '../../context/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for a screen reader. */
  readonly label: string;
  readonly options: readonly { readonly value: Value; readonly label: string }[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            label={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'secondaryText'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, colorScheme }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 3,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  target: { flexGrow: 1, flexShrink: 1, minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    paddingHorizontal: 10,
    borderRadius: RADII.field - 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: {
    backgroundColor: colorScheme === 'dark' ? colors.background : colors.surface,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)',
  },
}));
