import { createRuntime } from "../../src/app/runtime/createRuntime";
import type { Runtime } from "../../src/app/runtime/types";
import type { Services } from "../../src/core/platform/services";

export interface FakeProcess {
  runtime: Runtime;
  kill(): void;
}

/** Starts the real runtime. After `kill`, its unfinished work and its clean-up reach no service. */
export function startFakeProcess(services: Services): FakeProcess {
  let isKilled = false;

  function guardService<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get(target, key) {
        const member = Reflect.get(target, key);
        return isKilled && typeof member === "function"
          ? () => new Promise(() => {})
          : member;
      },
    });
  }

  const runtime = createRuntime({
    ...services,
    alarmVolume: guardService(services.alarmVolume),
    alarmWindow: guardService(services.alarmWindow),
    foregroundService: guardService(services.foregroundService),
    haptics: guardService(services.haptics),
    scheduler: guardService(services.scheduler),
    sound: guardService(services.sound),
    storage: guardService(services.storage),
  });

  return {
    runtime,
    kill() {
      isKilled = true;
      runtime.dispose();
      // The system releases these with the process. It does not restore the volume.
      services.sound.stop();
      services.haptics.stopVibration();
      services.foregroundService.stop();
      services.alarmWindow.setKeepAwake(false);
      services.alarmWindow.setShowWhenLocked(false);
    },
  };
}
