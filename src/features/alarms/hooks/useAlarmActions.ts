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
  toggleAlarm(alarmId: string, enabled: boolean): Promise<boolean>;
  toggleSkip(alarmId: string, isSkipped: boolean): Promise<boolean>;
  deleteAlarm(alarmId: string): Promise<boolean>;
}

/** Dispatches alarm events and confirms each in the snackbar. */
export function useAlarmActions(): AlarmActions {
  const { t } = useTranslation();
  const { clock } = useServices();
  const navigation = useNavigation();
  const store = useStore();

  function findAlarm(alarmId: string): Alarm | undefined {
    return store.get(alarmsAtom).find(({ id }) => id === alarmId);
  }

  function openEditor(initialDraft: AlarmDraft, isNew: boolean): void {
    store.set(alarmChangesAtom, {});
    navigation.navigate("AlarmEdit", { initialDraft, isNew });
  }

  function runWithinLimit(action: () => void): void {
    if (store.get(alarmsAtom).length < MAX_ALARM_COUNT) {
      action();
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
    const alarm = findAlarm(alarmId);
    if (isApplied && alarm?.enabled) {
      store.set(showSnackbarAtom, {
        text: formatRingsIn(alarm, clock.getNowMs(), clock.getTimeZone(), t),
      });
    }
    return isApplied;
  }

  async function deleteAlarm(alarmId: string): Promise<boolean> {
    const alarm = findAlarm(alarmId);
    const isApplied = await store.set(dispatchAtom, {
      type: "alarmDeleted",
      alarmId,
    });
    if (isApplied && alarm) {
      const restoreAlarm = (): unknown =>
        store.set(dispatchAtom, { type: "alarmRestored", alarm });
      store.set(showSnackbarAtom, {
        text: t("alarms.deleted"),
        action: {
          label: t("common.undo"),
          onPress: () => runWithinLimit(restoreAlarm),
        },
      });
    }
    return isApplied;
  }

  return {
    addAlarm: () =>
      runWithinLimit(() =>
        openEditor(
          {
            ...NEW_ALARM_FIELDS,
            id: createId(),
            soundId: store.get(settingsAtom).defaultSoundId,
          },
          true,
        ),
      ),
    editAlarm: (alarm) => openEditor(alarmDraftSchema.parse(alarm), false),
    saveAlarm: (draft) =>
      dispatchAndConfirm(draft.id, { type: "alarmSaved", draft }),
    toggleAlarm: (alarmId, enabled) =>
      dispatchAndConfirm(alarmId, { type: "alarmToggled", alarmId, enabled }),
    toggleSkip: (alarmId, isSkipped) =>
      dispatchAndConfirm(alarmId, {
        type: "alarmSkipToggled",
        alarmId,
        isSkipped,
      }),
    deleteAlarm,
  };
}
