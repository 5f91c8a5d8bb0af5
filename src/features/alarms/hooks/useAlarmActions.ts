import { useNavigation } from "@react-navigation/native";
import { useStore } from "jotai";
import { useTranslation } from "react-i18next";

import { dispatchAtom } from "../../../atoms/runtimeAtoms";
import { showSnackbarAtom } from "../../../atoms/snackbarAtoms";
import { alarmsAtom, settingsAtom } from "../../../atoms/stateAtoms";
import { createId } from "../../../core/createId";
import type { AppEvent } from "../../../core/state/reduceAppState";
import { useServices } from "../../../hooks/useServices";
import {
  type Alarm,
  type AlarmDraft,
  alarmDraftSchema,
  MAX_ALARM_COUNT,
} from "../../../models/alarm";
import { DEFAULT_SQUAT_TARGET } from "../../../models/fields";
import { alarmChangesAtom } from "../alarmChangesAtom";
import { deleteAlarmAtom } from "../deleteAlarmAtom";
import { formatRingsIn } from "../formatRingsIn";

const NEW_ALARM_FIELDS = {
  hour: 7,
  minute: 0,
  label: "",
  repeatDays: [],
  squatTarget: DEFAULT_SQUAT_TARGET,
  hasWakeUpCheck: false,
};

/** The actions that change an alarm resolve to whether the change was stored. */
interface AlarmActions {
  addAlarm(): void;
  editAlarm(alarm: Alarm): void;
  saveAlarm(draft: AlarmDraft): Promise<boolean>;
  setAlarmEnabled(alarmId: string, enabled: boolean): Promise<boolean>;
  setAlarmSkipped(alarmId: string, isSkipped: boolean): Promise<boolean>;
  deleteAlarm(alarmId: string): Promise<boolean>;
}

/** Dispatches alarm events and confirms each in the snackbar. */
export function useAlarmActions(): AlarmActions {
  const { t } = useTranslation();
  const { clock } = useServices();
  const navigation = useNavigation();
  const store = useStore();

  function openEditor(initialDraft: AlarmDraft, isNew: boolean): void {
    store.set(alarmChangesAtom, {});
    navigation.navigate("AlarmEdit", { initialDraft, isNew });
  }

  function addAlarm(): void {
    if (store.get(alarmsAtom).length < MAX_ALARM_COUNT) {
      const soundId = store.get(settingsAtom).defaultSoundId;
      openEditor({ ...NEW_ALARM_FIELDS, id: createId(), soundId }, true);
    } else {
      store.set(showSnackbarAtom, {
        text: t("alarms.limitReached", { limit: MAX_ALARM_COUNT }),
      });
    }
  }

  async function dispatchAndConfirm(
    alarmId: string,
    event: AppEvent,
  ): Promise<boolean> {
    const isApplied = await store.set(dispatchAtom, event);
    const alarm = store.get(alarmsAtom).find(({ id }) => id === alarmId);
    if (isApplied && alarm?.enabled) {
      store.set(showSnackbarAtom, {
        text: formatRingsIn(alarm, clock.getNowMs(), clock.getTimeZone(), t),
      });
    }
    return isApplied;
  }

  return {
    addAlarm,
    editAlarm: (alarm) => openEditor(alarmDraftSchema.parse(alarm), false),
    saveAlarm: (draft) =>
      dispatchAndConfirm(draft.id, { type: "alarmSaved", draft }),
    setAlarmEnabled: (alarmId, enabled) =>
      dispatchAndConfirm(alarmId, { type: "alarmToggled", alarmId, enabled }),
    setAlarmSkipped: (alarmId, isSkipped) =>
      dispatchAndConfirm(alarmId, {
        type: "alarmSkipToggled",
        alarmId,
        isSkipped,
      }),
    deleteAlarm: (alarmId) => store.set(deleteAlarmAtom, alarmId),
  };
}
