import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../components/ui/app-text';
import { Icon, type IconName } from '../components/ui/icon';
import { TAB_BAR_HEIGHT, useScreenInsets } from '../components/ui/screen-insets';
import { Touchable } from '../components/ui/touchable';
import { useIsKeyboardVisible } from '../hooks/use-keyboard';
import { createThemedStyles } from '../styles/theme';
import { FIXED_COLORS, MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '../styles/tokens';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, { selected: IconName; unselected: IconName }> = {
  Events: { selected: 'calendar', unselected: 'calendar-outline' },
  Map: { selected: 'map', unselected: 'map-outline' },
  Feed: { selected: 'newspaper', unselected: 'newspaper-outline' },
  Assistant: { selected: 'sparkles', unselected: 'sparkles-outline' },
  Me: { selected: 'person', unselected: 'person-outline' },
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const insets = useScreenInsets();
  if (useIsKeyboardVisible()) return null;

  return (
    <View role="tablist" style={[styles.bar, { bottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icons = TAB_ICONS[route.name as keyof TabRoutes];
        const color = isSelected ? FIXED_COLORS.teal : FIXED_COLORS.onTealSecondary;

        function handlePress(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            label={route.name}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={route.name}
            onPress={handlePress}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon
              name={isSelected ? icons.selected : icons.unselected}
              size={22}
              fixedColor={color}
            />
            <AppText variant="micro" allowFontScaling={false} numberOfLines={1} style={{ color }}>
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.tabBar,
    boxShadow: SHADOWS.floating,
  },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADII.pill,
  },
  selectedTab: { backgroundColor: FIXED_COLORS.cream },
}));
