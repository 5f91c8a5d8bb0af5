import { atom } from "jotai";

import {
  canShowPrompt,
  type PermissionId,
} from "../core/scheduling/permissions";
import { permissionsAtom } from "./faultAtoms";
import { runtimeAtom } from "./runtimeAtoms";
import { showSnackbarAtom } from "./snackbarAtoms";

/** Shows the system's prompt if it can still appear, and its settings page otherwise. */
export const requestPermissionAtom = atom(
  null,
  async (get, set, id: PermissionId): Promise<void> => {
    const { services, i18n, reconcile } = get(runtimeAtom);
    const canPrompt = canShowPrompt(get(permissionsAtom), id);
    try {
      await (canPrompt
        ? services.scheduler.requestPermission()
        : services.systemSettings.open(id));
    } catch {
      set(showSnackbarAtom, { text: i18n.t("faults.openSettingsFailed") });
    }
    await reconcile();
  },
);
