import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/theme';
import { formatSpaceGroupSymbol } from '../../src/utils/symmetry/space-group-text';
import type { SpaceGroupSetting } from '../../src/utils/symmetry/space-groups';
import { AppText, type TextVariant } from '../common/AppText';

export function formatSpaceGroupLabel(setting: SpaceGroupSetting): string {
  return `${setting.number} · ${formatSpaceGroupSymbol(setting)}`;
}

/** The number and symbol, with overbars drawn as lines, since fonts misplace a combining overline on a digit. */
export function SpaceGroupSymbol({
  setting,
  variant = 'body',
}: {
  setting: SpaceGroupSetting;
  variant?: TextVariant;
}): ReactElement {
  const { colors } = useTheme();
  const label = formatSpaceGroupLabel(setting);
  return (
    <View accessible aria-label={label} style={styles.row}>
      {label.split(/(-\d)/).map((part, index) => (
        <View key={index}>
          <AppText variant={variant} numberOfLines={1}>
            {part.replace('-', '')}
          </AppText>
          {part.startsWith('-') && <View style={[styles.overbar, { backgroundColor: colors.text }]} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  overbar: { position: 'absolute', top: '7%', left: 1, right: 1, height: 1.3 },
});
