import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, RADII, TOUCH_TARGET } from '../../context/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { TOOL_GROUPS, type ToolOption } from './tool-groups';

interface ToolBarProps {
  readonly selectedOption: ToolOption;
  readonly onSelect: (option: ToolOption) => void;
  readonly style?: StyleProp<ViewStyle>;
}

interface ToolButtonProps {
  readonly accessibilityLabel: string;
  readonly icon: string;
  readonly label?: string;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

function ToolButton({ accessibilityLabel, icon, label, isSelected, onPress }: ToolButtonProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimaryContainer' : 'secondaryText';
  return (
    <Touchable
      label={accessibilityLabel}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.button, label !== undefined && styles.labeledButton, isSelected && styles.selected]}
    >
      <Icon path={icon} color={color} />
      {label !== undefined && (
        <AppText variant="tool" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

export function ToolBar({ selectedOption, onSelect, style }: ToolBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Tools" style={[styles.bar, style]}>
      {TOOL_GROUPS.map((group) => {
        const option = group.includes(selectedOption) ? selectedOption : group[0];
        return (
          <ToolButton
            key={group[0].name}
            accessibilityLabel={option.label}
            icon={option.icon}
            label={option.label}
            isSelected={option === selectedOption}
            onPress={() => onSelect(option)}
          />
        );
      })}
    </View>
  );
}

/** The alternatives to the selected tool, such as the ring sizes. */
export function ToolOptionBar({ selectedOption, onSelect }: ToolBarProps): ReactElement | null {
  const styles = useStyles();
  const options = TOOL_GROUPS.find((group) => group.includes(selectedOption)) ?? [];
  if (options.length < 2) return null;
  return (
    <View role="radiogroup" aria-label="Tool options" style={[styles.bar, styles.floating]}>
      {options.map((option) => (
        <ToolButton
          key={option.name}
          accessibilityLabel={option.name}
          icon={option.icon}
          isSelected={option === selectedOption}
          onPress={() => onSelect(option)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    padding: 4,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  floating: { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.12)' },
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  labeledButton: { flex: 1, minHeight: 52, gap: 3 },
  selected: { backgroundColor: colors.primaryContainer },
}));
