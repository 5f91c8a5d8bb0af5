import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { BottomNavigation } from "react-native-paper";

import { Icon } from "../components/Icon";
import { Text } from "../components/Text";
import { useDoubleTapDetector } from "../hooks/useDoubleTapDetector";
import type { TabRoutes } from "../models/routes";
import { useColors } from "../theme/themes";

const TABS = {
  Alarms: { icon: "alarm", labelKey: "tabs.alarms" },
  Timer: { icon: "timer-outline", labelKey: "tabs.timer" },
  Records: { icon: "chart-bar", labelKey: "tabs.records" },
  Settings: { icon: "cog-outline", labelKey: "tabs.settings" },
} as const;

function getTab(route: { name: string }): (typeof TABS)[keyof TabRoutes] {
  return TABS[route.name as keyof TabRoutes];
}

export function MainTabBar({
  navigation,
  state,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const detectDoubleTap = useDoubleTapDetector();
  return (
    <BottomNavigation.Bar
      navigationState={state}
      safeAreaInsets={insets}
      keyboardHidesNavigationBar={false}
      style={{ backgroundColor: colors.card }}
      renderLabel={({ route, focused }) => (
        <Text
          variant="tabLabel"
          color={focused ? "onSurface" : "onSurfaceVariant"}
          isCentered
        >
          {t(getTab(route).labelKey)}
        </Text>
      )}
      onTabPress={({ route }) => navigation.navigate(route.name)}
      renderIcon={({ route, focused }) => (
        <Icon
          name={getTab(route).icon}
          color={focused ? "onPrimaryContainer" : "onSurfaceVariant"}
        />
      )}
      renderTouchable={({
        route,
        accessibilityRole,
        accessibilityState,
        onPress,
        children,
      }) => (
        <Pressable
          key={route.key}
          accessibilityRole={accessibilityRole}
          aria-label={t(getTab(route).labelKey)}
          aria-selected={accessibilityState?.selected}
          onPress={(event) => !detectDoubleTap(event) && onPress?.(event)}
          style={({ pressed }) => [styles.tab, pressed && styles.pressedTab]}
        >
          {children}
        </Pressable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  pressedTab: { opacity: 0.6 },
});
