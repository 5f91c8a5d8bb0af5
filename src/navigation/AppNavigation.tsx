import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ReactElement, useEffect } from "react";
import { useTheme } from "react-native-paper";

import { isSessionRouteRequiredAtom } from "../atoms/sessionAtoms";
import { isSafetyAcknowledgedAtom } from "../atoms/stateAtoms";
import type { StackRoutes } from "../models/routes";
import { RootStack } from "./RootStack";

/** Keeps the Session route on top while the state requires it. The routes below keep their state. */
export function AppNavigation(): ReactElement {
  const { dark, colors } = useTheme();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const isSessionRouteRequired = useAtomValue(isSessionRouteRequiredAtom);
  const firstRoute = {
    name: useAtomValue(isSafetyAcknowledgedAtom) ? "Tabs" : "Onboarding",
  };
  const baseTheme = dark ? DarkTheme : DefaultTheme;

  function showSessionRoute(): void {
    if (
      isSessionRouteRequired &&
      navigation.isReady() &&
      navigation.getCurrentRoute()?.name !== "Session"
    ) {
      navigation.navigate("Session", undefined, { pop: true });
    }
  }

  useEffect(showSessionRoute, [isSessionRouteRequired, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
      initialState={{
        routes: isSessionRouteRequired
          ? [firstRoute, { name: "Session" }]
          : [firstRoute],
      }}
      onReady={showSessionRoute}
      onStateChange={showSessionRoute}
    >
      <RootStack hasSessionRoute={isSessionRouteRequired} />
    </NavigationContainer>
  );
}
