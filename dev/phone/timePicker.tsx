import type { ReactElement } from "react";

import type {
  TimePicker,
  TimeWheelProps,
} from "../../src/core/platform/timePicker";
import { TimeWheel } from "../frame/TimeWheel";

export function createTimePicker(isFailing: () => boolean): TimePicker {
  function Wheel(props: TimeWheelProps): ReactElement {
    if (isFailing()) {
      throw new Error("Wheel failed to render because timePickerThrows is set");
    }
    return <TimeWheel {...props} />;
  }

  return { kind: "wheel", Wheel };
}
