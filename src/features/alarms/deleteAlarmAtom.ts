import { atom } from "jotai";

import { dispatchAtom, runtimeAtom } from "../../atoms/runtimeAtoms";
import { showSnackbarAtom, snackbarAtom } from "../../atoms/snackbarAtoms";
import { alarmsAtom } from "../../atoms/stateAtoms";
import type { Alarm } from "../../models/alarm";

/** The alarms that the Undo of the snackbar `snackbarId` restores. */
const undoAtom = atom<{ snackbarId?: string; alarms: Alarm[] }>({ alarms: [] });

/** Deletes an alarm and offers Undo. Deletions in quick succession share one Undo. */
export const deleteAlarmAtom = atom(
  null,
  async (get, set, alarmId: string): Promise<boolean> => {
    const deletedAlarms = get(alarmsAtom).filter(({ id }) => id === alarmId);
    if (!(await set(dispatchAtom, { type: "alarmDeleted", alarmId }))) {
      return false;
    }
    const { t } = get(runtimeAtom).i18n;
    const previous = get(undoAtom);
    const isUndoVisible = previous.snackbarId === get(snackbarAtom)?.id;
    const alarms = isUndoVisible
      ? [...previous.alarms, ...deletedAlarms]
      : deletedAlarms;

    set(showSnackbarAtom, {
      text: t("alarms.deleted", { count: alarms.length }),
      action: {
        label: t("common.undo"),
        onPress: () =>
          alarms.forEach((alarm) =>
            set(dispatchAtom, { type: "alarmRestored", alarm }),
          ),
      },
    });
    set(undoAtom, { snackbarId: get(snackbarAtom)?.id, alarms });
    return true;
  },
);
