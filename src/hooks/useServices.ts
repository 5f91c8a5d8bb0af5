import { useAtomValue } from "jotai";

import { runtimeAtom } from "../atoms/runtimeAtoms";
import type { Services } from "../core/platform/services";

export function useServices(): Services {
  return useAtomValue(runtimeAtom).services;
}
