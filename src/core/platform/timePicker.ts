import type { ComponentType } from "react";

import type { TimeOfDay } from "../../models/alarm";

export interface TimeWheelProps {
  value: TimeOfDay;
  uses24HourClock: boolean;
  /** BCP 47 tag of the app's formatting locale. */
  locale: string;
  isDark: boolean;
  onChange: (value: TimeOfDay) => void;
}

/** Android provides a complete dialog. iOS provides a wheel, which the app presents. */
export type TimePicker =
  | {
      kind: "dialog";
      /** Resolves to null when the user cancels. */
      open(
        value: TimeOfDay,
        uses24HourClock: boolean,
      ): Promise<TimeOfDay | null>;
      /** Cancels the dialog if it is open. */
      close(): void;
    }
  | { kind: "wheel"; Wheel: ComponentType<TimeWheelProps> };
