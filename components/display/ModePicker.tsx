import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, RADII, TOUCH_TARGET } from '../../context/theme';
import { DISPLAY_MODES, type DisplayMode } from '../../src/utils/scene/display-settings';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import type { DisplaySectionProps } from './types';

const MODE_OPTIONS: Readonly<Record<DisplayMode, { label: string; icon: string }>> = {
  ballStick: {
    label: 'Ball and stick',
    icon: 'M3 17a4 4 0 1 0 8 0a4 4 0 1 0-8 0M15 6a3 3 0 1 0 6 0a3 3 0 1 0-6 0M9.9 14.1l5.9-5.9',
  },
  fusedStick: {
    label: 'Fused stick',
    icon: 'M3.2 15.3l7-7.8a2.4 2.4 0 0 1 3.6 0l7 7.8a2.4 2.4 0 0 1-3.6 3.2L12 12.7l-5.2 5.8a2.4 2.4 0 0 1-3.6-3.2z',
  },
  spaceFill: {
    label: 'Space-filling',
    icon: 'M2.5 14a7 7 0 1 0 14 0a7 7 0 1 0-14 0M10.6 7.1a5.6 5.6 0 1 1 5.9 7.1',
  },
  wireframe: { label: 'Wireframe', icon: 'M3 17l6-4 6 4 6-4M9 13V6' },
};

export function ModePicker({ display, onChange }: DisplaySectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Display mode" style={styles.grid}>
      {DISPLAY_MODES.map((mode) => {
        const { label, icon } = MODE_OPTIONS[mode];
        const isSelected = mode === display.mode;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={mode}
            label={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange({ mode })}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon path={icon} size={20} color={color} />
            <AppText variant="label" color={color} style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADII.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
