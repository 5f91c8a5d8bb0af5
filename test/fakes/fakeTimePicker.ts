import type { TimeOfDay } from "../../src/models/alarm";

export function createFakeTimePicker() {
  const picker = {
    kind: "dialog" as const,
    /** What the user picks in the next dialog. Null cancels it. */
    selection: null as TimeOfDay | null,
    open: async (): Promise<TimeOfDay | null> => picker.selection,
    close(): void {},
  };
  return picker;
}
