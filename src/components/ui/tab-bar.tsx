import { XStack } from '@tamagui/stacks';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import { BlurSurface } from './blur-surface';
import { DOCK_BAR_STYLE } from './dock';
import { ScalePressable } from './scale-pressable';
import { SlidingIndicator } from './sliding-indicator';
import { Text } from './text';

export const TAB_BAR_HEIGHT = 64;

/** Below this window width per tab, "Vocabulario" fits only in the compact label size. */
const MIN_REGULAR_TAB_WIDTH = 84;

/** Below this window width per tab, a tab is about square, and its label would overflow a circular indicator. */
const MIN_PILL_TAB_WIDTH = 72;
const SQUARE_TAB_BAR_RADIUS = 24;

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const tabWidth = useWindowDimensions().width / state.routes.length;
  const isCompact = tabWidth < MIN_REGULAR_TAB_WIDTH;
  const barRadius = tabWidth < MIN_PILL_TAB_WIDTH ? SQUARE_TAB_BAR_RADIUS : TAB_BAR_HEIGHT / 2;

  return (
    <BlurSurface borderRadius={barRadius} style={styles.bar}>
      <XStack role="tablist" flex={1}>
        <SlidingIndicator
          selectedIndex={state.index}
          itemCount={state.routes.length}
          color={colors.accentTint}
          borderRadius={barRadius - spacing.xs}
        />
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const isSelected = index === state.index;
          const color = isSelected ? 'accentText' : 'textMuted';

          return (
            <ScalePressable
              key={route.key}
              role="tab"
              aria-label={options?.title}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={options?.title}
              hasHaptics
              style={styles.tab}
              onPress={() => {
                const event = navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
              }}
            >
              {options?.tabBarIcon?.({ focused: isSelected, color: colors[color], size: 22 })}
              <Text
                weight="semibold"
                color={color}
                numberOfLines={1}
                allowFontScaling={false}
                style={isCompact ? styles.compactLabel : styles.label}
              >
                {options?.title}
              </Text>
            </ScalePressable>
          );
        })}
      </XStack>
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  bar: { ...DOCK_BAR_STYLE, height: TAB_BAR_HEIGHT, padding: spacing.xs },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 11, lineHeight: 14 },
  compactLabel: { fontSize: 10, lineHeight: 14, letterSpacing: -0.4 },
});
