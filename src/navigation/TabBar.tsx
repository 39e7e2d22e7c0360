import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { CountBadge, Icon, PressableScale, Text } from '../components/ui';
import { createThemedStyles, radius, size, spacing } from '../theme';
import type { TabParamList } from './types';

const TAB_ICONS = {
  Map: 'map',
  Garage: 'car-sport',
  Cruise: 'navigate',
  Feed: 'albums',
  Messages: 'chatbubbles',
  Profile: 'person',
} as const;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();

  function selectTab({ key, name }: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.xs, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icon = TAB_ICONS[route.name as keyof TabParamList];
        const color = isSelected ? 'accent' : 'textMuted';
        const badgeCount = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);
        return (
          <PressableScale
            key={route.key}
            role="tab"
            aria-label={badgeCount > 0 ? `${route.name}, ${badgeCount} unread` : route.name}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
            <Text variant="tiny" color={color} numberOfLines={1} allowFontScaling={false}>
              {route.name}
            </Text>
            <CountBadge count={badgeCount} style={styles.badge} />
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 6,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  // A tab grows from the width of its label, so that no label is cut on a narrow phone.
  tab: {
    flexGrow: 1,
    minWidth: 48,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.field,
  },
  selectedTab: { backgroundColor: colors.accentSurface },
  badge: { position: 'absolute', top: 1, left: '54%' },
}));
