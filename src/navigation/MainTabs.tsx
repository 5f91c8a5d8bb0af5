import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { AlarmsTabScreen } from "../features/alarms/screens/AlarmsTabScreen";
import { RecordsTabScreen } from "../features/records/screens/RecordsTabScreen";
import { SettingsTabScreen } from "../features/settings/screens/SettingsTabScreen";
import { TimerTabScreen } from "../features/timer/screens/TimerTabScreen";
import type { TabRoutes } from "../models/routes";
import { MainTabBar } from "./MainTabBar";

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <MainTabBar {...props} />;
}

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Alarms" component={AlarmsTabScreen} />
      <Tabs.Screen name="Timer" component={TimerTabScreen} />
      <Tabs.Screen name="Records" component={RecordsTabScreen} />
      <Tabs.Screen name="Settings" component={SettingsTabScreen} />
    </Tabs.Navigator>
  );
}
