import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Toolbar, ToolButton } from '../common/Toolbar';
import { TOOL_GROUPS, type ToolOption } from './tool-groups';

interface DrawingToolbarProps {
  readonly selectedOption: ToolOption;
  readonly onSelect: (option: ToolOption) => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function DrawingToolbar({ selectedOption, onSelect, style }: DrawingToolbarProps): ReactElement {
  return (
    <Toolbar role="radiogroup" aria-label="Tools" style={style}>
      {TOOL_GROUPS.map((group) => {
        const option = group.includes(selectedOption) ? selectedOption : group[0];
        return (
          <ToolButton
            key={group[0].name}
            role="radio"
            label={option.label}
            caption={option.label}
            icon={option.icon}
            isSelected={option === selectedOption}
            onPress={() => onSelect(option)}
          />
        );
      })}
    </Toolbar>
  );
}

/** The alternatives to the selected tool, such as the ring sizes. */
export function ToolOptionBar({ selectedOption, onSelect }: DrawingToolbarProps): ReactElement | null {
  const options = TOOL_GROUPS.find((group) => group.includes(selectedOption)) ?? [];
  if (options.length < 2) return null;
  return (
    <Toolbar role="radiogroup" aria-label="Tool options" style={styles.floating}>
      {options.map((option) => (
        <ToolButton
          key={option.name}
          role="radio"
          label={option.name}
          icon={option.icon}
          isSelected={option === selectedOption}
          onPress={() => onSelect(option)}
        />
      ))}
    </Toolbar>
  );
}

const styles = StyleSheet.create({ floating: { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.12)' } });
