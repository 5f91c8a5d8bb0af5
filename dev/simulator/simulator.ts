import type { Runtime } from "../../src/app/runtime/types";
import type { MotionReading } from "../../src/core/platform/motion";
import type { PlatformName } from "../../test/fakes/fakeScheduler";
import { createListeners } from "../../test/fakes/listeners";
import { createBrowserPhone } from "../phone/browserPhone";
import { applyConditions, type ConditionId } from "../phone/conditions";
import {
  captureSnapshot,
  INITIAL_SNAPSHOT,
  type PhoneSnapshot,
  restoreSnapshot,
} from "../phone/snapshot";
import { createSnapshotStore } from "../phone/snapshotStore";
import { getNextRingMs } from "./nextRing";
import { createSampleEntries } from "./sampleData";
import { type PhoneStatus, readStatus } from "./status";

/** The fakes emit no change events, so the simulator polls them. */
const POLL_INTERVAL_MS = 200;

/** The app's screens, which exist from when the user opens the app until its process ends. */
export interface AppWindow {
  mount(runtime: Runtime): void;
  unmount(): void;
}

export interface Simulator {
  subscribe(listener: () => void): () => void;
  getStatus(): PhoneStatus;
  openApp(): void;
  sendToBackground(): void;
  killApp(): void;
  relaunchApp(): void;
  skipTime(durationMs: number): void;
  /** Returns false if nothing is due to ring. */
  jumpToNextRing(): boolean;
  playMotion(motion: MotionReading[]): void;
  setCondition(conditionId: ConditionId, isSet: boolean): void;
  closeSettingsPage(): void;
  /** Reloads the page. */
  setPlatform(platform: PlatformName): void;
  /** Relaunches the app, as `loadSampleData` and `resetData` do. */
  overwriteRecord(key: string, text: string): void;
  loadSampleData(): void;
  resetData(): void;
}

/** Restores the phone of the previous page load, and returns the panel's commands. */
export function startSimulator(appWindow: AppWindow): Simulator {
  const listeners = createListeners();
  const snapshotStore = createSnapshotStore();
  const savedSnapshot = snapshotStore.load();
  const conditions = new Set(savedSnapshot.conditions);
  const phone = createBrowserPhone(savedSnapshot.platform, conditions);
  let selectedPlatform = savedSnapshot.platform;
  let status = readStatus(phone, conditions);

  function publishChanges(): void {
    snapshotStore.save({
      ...captureSnapshot(phone, conditions),
      platform: selectedPlatform,
    });
    phone.syncNotificationSound();
    const nextStatus = readStatus(phone, conditions);
    if (JSON.stringify(nextStatus) !== JSON.stringify(status)) {
      status = nextStatus;
      listeners.notify();
    }
  }

  function openApp(): void {
    appWindow.mount(phone.openApp());
    publishChanges();
  }

  function killApp(): void {
    phone.killApp();
    appWindow.unmount();
    publishChanges();
  }

  function relaunchWith(changes: Partial<PhoneSnapshot>): void {
    killApp();
    restoreSnapshot(phone, {
      ...captureSnapshot(phone, conditions),
      ...changes,
    });
    openApp();
  }

  function setClock(epochMs: number): void {
    phone.setClock(epochMs);
    publishChanges();
  }

  restoreSnapshot(phone, savedSnapshot);
  openApp();
  setInterval(publishChanges, POLL_INTERVAL_MS);
  window.addEventListener("pagehide", publishChanges);

  return {
    subscribe: listeners.subscribe,
    getStatus: () => status,
    openApp,
    sendToBackground() {
      phone.sendToBackground();
      publishChanges();
    },
    killApp,
    relaunchApp() {
      killApp();
      openApp();
    },
    skipTime: (durationMs) => setClock(phone.clock.getNowMs() + durationMs),
    jumpToNextRing() {
      const nextRingMs = getNextRingMs(phone);
      if (nextRingMs !== null) {
        setClock(nextRingMs);
      }
      return nextRingMs !== null;
    },
    playMotion(motion) {
      phone.motionStream.play(motion);
      publishChanges();
    },
    setCondition(conditionId, isSet) {
      if (isSet) {
        conditions.add(conditionId);
      } else {
        conditions.delete(conditionId);
      }
      applyConditions(phone, conditions);
      if (phone.lifecycle.isActive()) {
        // The app is activated again, as when the user returns from the system settings.
        phone.openApp();
      }
      publishChanges();
    },
    closeSettingsPage() {
      phone.systemSettings.openedPages.length = 0;
      openApp();
    },
    setPlatform(platform) {
      selectedPlatform = platform;
      publishChanges();
      window.parent.location.reload();
    },
    overwriteRecord: (key, text) =>
      relaunchWith({
        storageEntries: { ...phone.storage.entries, [key]: text },
      }),
    loadSampleData: () =>
      relaunchWith({
        permission: "granted",
        pendingNotifications: [],
        storageEntries: createSampleEntries(
          phone.clock.getNowMs(),
          phone.clock.getTimeZone(),
        ),
      }),
    resetData: () =>
      relaunchWith({ ...INITIAL_SNAPSHOT, conditions: [...conditions] }),
  };
}
