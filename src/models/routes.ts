import type { AlarmDraft } from "./alarm";

/** The root stack's routes and their parameters. */
export type StackRoutes = {
  Onboarding: undefined;
  Tabs: undefined;
  AlarmEdit: { initialDraft: AlarmDraft; isNew: boolean };
  AlarmSound: { initialSoundId: string };
  SensorTest: undefined;
  AlarmCheck: undefined;
  DefaultSound: undefined;
  Language: undefined;
  Theme: undefined;
  SafetyNotice: undefined;
  About: undefined;
  Licences: undefined;
  Session: undefined;
};

export type TabRoutes = {
  Alarms: undefined;
  Timer: undefined;
  Records: undefined;
  Settings: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
