import type { i18n as I18n } from "i18next";
import type { createStore } from "jotai";

import type { RuntimeApi } from "../../atoms/runtimeAtoms";
import type { Services } from "../../core/platform/services";

/** What every part of the runtime works with. */
export interface RuntimeContext {
  services: Services;
  store: ReturnType<typeof createStore>;
  i18n: I18n;
}

export interface Runtime extends RuntimeApi, RuntimeContext {
  /** Releases the timers, subscriptions and sound, as the end of the process does. */
  dispose(): void;
}
