import { useWindowDimensions } from "react-native";

const COMPACT_HEIGHT = 720;

/** Whether the window is too short for the regular spacing and numerals. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
