import { useIsFocused } from "@react-navigation/native";
import { useAtomValue } from "jotai";

import { isAppActiveAtom } from "../atoms/deviceAtoms";

/** Whether the user can see the calling screen. */
export function useIsVisible(): boolean {
  const isAppActive = useAtomValue(isAppActiveAtom);
  return useIsFocused() && isAppActive;
}
