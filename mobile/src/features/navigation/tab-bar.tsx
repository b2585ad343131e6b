import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use } from 'react';
import { View } from 'react-native';
import { CountBadge } from '../../ui/count-badge.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, useTheme } from '../../ui/theme.ts';
import { RADIUS } from '../../ui/tokens.ts';

export function TabBar({ state, descriptors, emitter, navigateToTab, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function selectTab(routeKey: string, isSelected: boolean) {
    emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) navigateToTab(routeKey);
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }]}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={options?.tabBarAccessibilityLabel ?? options?.title}
            aria-selected={isSelected}
            onPress={() => selectTab(route.key, isSelected)}
            style={styles.tab}
          >
            <View aria-hidden style={[styles.icon, isSelected && styles.selectedIcon]}>
              {options?.tabBarIcon?.({ focused: isSelected, color: colors[color], size: 22 })}
              <CountBadge
                count={Number(options?.tabBarBadge ?? 0)}
                style={[styles.badge, options?.tabBarBadgeStyle]}
              />
            </View>
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {options?.title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, flexShrink: 1, minWidth: '30%', alignItems: 'center', gap: 2, paddingTop: 6 },
  icon: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  selectedIcon: { backgroundColor: colors.primaryMuted },
  badge: { position: 'absolute', top: -3, left: 38 },
  label: { fontSize: 12, lineHeight: 16 },
}));
