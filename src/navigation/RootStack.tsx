import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { isSafetyAcknowledgedAtom } from "../atoms/stateAtoms";
import { AlarmEditorScreen } from "../features/alarms/screens/AlarmEditorScreen";
import { AlarmSoundScreen } from "../features/alarms/screens/AlarmSoundScreen";
import { OnboardingScreen } from "../features/onboarding/screens/OnboardingScreen";
import { SessionScreen } from "../features/session/screens/SessionScreen";
import { AboutScreen } from "../features/settings/screens/AboutScreen";
import { AlarmCheckScreen } from "../features/settings/screens/AlarmCheckScreen";
import { DefaultSoundScreen } from "../features/settings/screens/DefaultSoundScreen";
import { LanguageScreen } from "../features/settings/screens/LanguageScreen";
import { LicencesScreen } from "../features/settings/screens/LicencesScreen";
import { SafetyNoticeScreen } from "../features/settings/screens/SafetyNoticeScreen";
import { SensorTestScreen } from "../features/settings/screens/SensorTestScreen";
import { ThemeScreen } from "../features/settings/screens/ThemeScreen";
import type { StackRoutes } from "../models/routes";
import { MainTabs } from "./MainTabs";

const Stack = createNativeStackNavigator<StackRoutes>();

interface RootStackProps {
  /** Turning false removes the Session route, which reveals the screen that it covered. */
  hasSessionRoute: boolean;
}

export function RootStack({ hasSessionRoute }: RootStackProps): ReactElement {
  const isSafetyAcknowledged = useAtomValue(isSafetyAcknowledgedAtom);
  const animation = useReducedMotion() ? "fade" : "default";
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {isSafetyAcknowledged ? (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="AlarmEdit" component={AlarmEditorScreen} />
          <Stack.Screen name="AlarmSound" component={AlarmSoundScreen} />
          <Stack.Screen name="SensorTest" component={SensorTestScreen} />
          <Stack.Screen name="AlarmCheck" component={AlarmCheckScreen} />
          <Stack.Screen name="DefaultSound" component={DefaultSoundScreen} />
          <Stack.Screen name="Language" component={LanguageScreen} />
          <Stack.Screen name="Theme" component={ThemeScreen} />
          <Stack.Screen name="SafetyNotice" component={SafetyNoticeScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Licences" component={LicencesScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {hasSessionRoute && (
        <Stack.Screen
          name="Session"
          component={SessionScreen}
          options={{ animation: "fade", gestureEnabled: false }}
        />
      )}
    </Stack.Navigator>
  );
}
