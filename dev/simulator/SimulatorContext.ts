import { createContext, useContext, useSyncExternalStore } from "react";

import type { Simulator } from "./simulator";
import type { PhoneStatus } from "./status";

export const SimulatorContext = createContext<Simulator | null>(null);

export function useSimulator(): Simulator {
  const simulator = useContext(SimulatorContext);
  if (!simulator) {
    throw new Error("useSimulator must be called inside SimulatorContext");
  }
  return simulator;
}

export function usePhoneStatus(): PhoneStatus {
  const { subscribe, getStatus } = useSimulator();
  return useSyncExternalStore(subscribe, getStatus);
}
