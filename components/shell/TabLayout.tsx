import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, RADII } from '../../context/theme';
import { useIsWideLayout } from '../../src/hooks/useIsWideLayout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ICONS } from '../common/icons';
import { Touchable } from '../common/Touchable';
import { ImportHost } from '../import/ImportHost';

const TABS = [
  { name: 'index', label: 'Projects', icon: ICONS.projects },
  { name: 'workspace', label: 'Workspace', icon: ICONS.crystal },
  { name: 'analysis', label: 'Analysis', icon: ICONS.analysis },
  { name: 'assistant', label: 'Assistant', icon: ICONS.assistant },
];

/** Without the safe-area inset. */
export const TAB_BAR_HEIGHT = 58;

/** A bar on a phone and a rail in the wide layout. */
function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const isRail = useIsWideLayout();
  const barStyle = isRail
    ? [styles.rail, { paddingTop: insets.top + 16, paddingLeft: Math.max(insets.left, 8) }]
    : [styles.bar, { paddingBottom: insets.bottom }];
  return (
    <View role="tablist" style={barStyle}>
      {TABS.map(({ name, label, icon }) => {
        const isSelected = state.routes[state.index].name === name;
        const selectedColor = isRail ? 'onPrimaryContainer' : 'primary';
        const color = isSelected ? selectedColor : 'secondaryText';
        return (
          <Touchable
            key={name}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[
              styles.tab,
              isRail ? styles.railTab : styles.barTab,
              isRail && isSelected && styles.selectedRailTab,
            ]}
          >
            <Icon path={icon} size={24} color={color} />
            <AppText variant="tool" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabLayout(): ReactElement {
  const tabBarPosition = useIsWideLayout() ? 'left' : 'bottom';
  return (
    <>
      <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false, tabBarPosition }}>
        {TABS.map(({ name, label }) => (
          <Tabs.Screen key={name} name={name} options={{ title: label }} />
        ))}
      </Tabs>
      <ImportHost />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  rail: { paddingRight: 8, gap: 8, borderRightWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  tab: { height: TAB_BAR_HEIGHT - 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  barTab: { flex: 1 },
  railTab: { width: 76, borderRadius: RADII.card },
  selectedRailTab: { backgroundColor: colors.primaryContainer },
}));
