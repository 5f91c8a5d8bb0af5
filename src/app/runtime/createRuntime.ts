import { createStore } from "jotai";

import { clockRevisionAtom } from "../../atoms/deviceAtoms";
import { permissionsAtom } from "../../atoms/faultAtoms";
import { optionalRuntimeAtom } from "../../atoms/runtimeAtoms";
import { loadStatusAtom, settingsAtom } from "../../atoms/stateAtoms";
import { createI18n } from "../../core/i18n/createI18n";
import type { Services } from "../../core/platform/services";
import {
  createNotificationSync,
  SCHEDULER_TIMEOUT_MS,
} from "../../core/scheduling/notificationSync";
import { readPermissions } from "../../core/scheduling/permissions";
import { createStateQueue } from "../../core/state/stateQueue";
import { withTimeout } from "../../core/time/withTimeout";
import { createEffects } from "./effects";
import { applyLocale } from "./localeEffect";
import { publishSnapshotAtom } from "./publishSnapshot";
import type { Runtime, RuntimeContext } from "./types";
import { subscribeAlarmWindow } from "./windowEffect";

/** Starts the app's logic. It needs no screen, so a headless task runs it too. */
export function createRuntime(services: Services): Runtime {
  const store = createStore();
  const context: RuntimeContext = { services, store, i18n: createI18n() };
  const sync = createNotificationSync(services.scheduler, services.clock);
  const effects = createEffects(context, sync, () => queue.enqueue());
  const queue = createStateQueue(services, {
    onCommit(snapshot, endedSession) {
      store.set(publishSnapshotAtom, snapshot, endedSession);
      effects.apply(snapshot, endedSession);
    },
    onLoadFailure(failure) {
      store.set(loadStatusAtom, failure);
      if (failure === "unreadable") {
        effects.scheduleRetry();
      }
    },
  });

  async function refreshPermissions(): Promise<void> {
    const permissions = await withTimeout(
      readPermissions(services),
      SCHEDULER_TIMEOUT_MS,
    );
    const previous = store.get(permissionsAtom);
    if (JSON.stringify(permissions) === JSON.stringify(previous)) {
      return;
    }
    store.set(permissionsAtom, permissions);
    if (previous) {
      // What was scheduled without a permission is missing or inexact.
      sync.requestRecreation();
      await queue.enqueue();
    }
  }

  async function reconcile(): Promise<void> {
    applyLocale(context);
    store.set(clockRevisionAtom, (revision) => revision + 1);
    sync.requestVerification();
    // If the permissions cannot be read, their last known values stay.
    await Promise.all([
      queue.enqueue(),
      Promise.allSettled([refreshPermissions()]),
    ]);
    await effects.waitUntilApplied();
  }

  const unsubscribeLifecycle = services.lifecycle.subscribe(reconcile);
  const unsubscribeScheduler = services.scheduler.subscribe(reconcile);
  store.sub(settingsAtom, () => applyLocale(context));
  subscribeAlarmWindow(context);

  const runtime: Runtime = {
    ...context,
    dispatch: queue.enqueue,
    readRecords: queue.readRecords,
    previewSound: effects.previewSound,
    reconcile,
    dispose() {
      unsubscribeLifecycle();
      unsubscribeScheduler();
      effects.dispose();
    },
  };
  store.set(optionalRuntimeAtom, runtime);
  reconcile();
  return runtime;
}
