import { useAtomValue, useSetAtom } from "jotai";

import { dispatchAtom } from "../../../atoms/runtimeAtoms";
import { settingsAtom } from "../../../atoms/stateAtoms";
import type { Settings } from "../../../models/settings";

type ChangeSettings = (
  changes: Partial<Omit<Settings, "totalReps">>,
) => Promise<boolean>;

export function useSettings(): [Settings, ChangeSettings] {
  const dispatch = useSetAtom(dispatchAtom);
  return [
    useAtomValue(settingsAtom),
    (changes) => dispatch({ type: "settingsChanged", changes }),
  ];
}
