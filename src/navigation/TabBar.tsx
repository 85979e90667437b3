import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING, TAB_BAR_HEIGHT } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import type { TabParamList } from '@/types/navigation/core';
import type { IconName } from '@/types/ui';

const TAB_ICONS: Record<keyof TabParamList, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'home', unselected: 'home-outline' },
  Activity: { selected: 'swap-horizontal', unselected: 'swap-horizontal-outline' },
  Score: { selected: 'trophy', unselected: 'trophy-outline' },
  Directory: { selected: 'people', unselected: 'people-outline' },
  Admin: { selected: 'shield-checkmark', unselected: 'shield-checkmark-outline' },
};

/** The distance from the bottom of the screen to the tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.sm) + SPACING.xs;
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingBottom = useTabBarOffset();

  function selectTab({ key, name, params }: Route<string>): void {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name, params);
  }

  return (
    <LinearGradient
      colors={[colors.transparentBackground, colors.background]}
      locations={[0, 0.5]}
      style={[styles.bar, { paddingBottom }]}
    >
      <View role="tablist" style={styles.pill}>
        {state.routes.map((route, index) => {
          const { key, name } = route;
          const isSelected = index === state.index;
          const color = isSelected ? 'tabActive' : 'tabInactive';
          const icons = TAB_ICONS[name as keyof TabParamList];
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <Icon name={isSelected ? icons.selected : icons.unselected} size={22} color={color} />
              <AppText variant="tab" color={color} isFixedSize>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <Touchable aria-label="Assistant" onPress={() => navigation.navigate('Assistant')} style={styles.assistantButton}>
        <Icon name="sparkles" size={26} color="accent" />
      </Touchable>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
  },
  pill: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.tabBar,
    boxShadow: SHADOWS.floating,
  },
  // Tabs grow from their labels' widths, so that "Directory" fits when five tabs share a 360-point screen.
  tab: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', gap: 2 },
  assistantButton: {
    width: TAB_BAR_HEIGHT,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.tabBar,
    boxShadow: SHADOWS.floating,
  },
}));
