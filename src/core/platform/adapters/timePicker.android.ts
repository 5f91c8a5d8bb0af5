import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";

import type { TimePicker } from "../timePicker";
import { PICKER_TIME_ZONE, toPickerDate, toTimeOfDay } from "./pickerDate";

export const timePicker: Extract<TimePicker, { kind: "dialog" }> = {
  kind: "dialog",
  open: (value, uses24HourClock) =>
    new Promise((resolve) => {
      DateTimePickerAndroid.open({
        mode: "time",
        value: toPickerDate(value),
        timeZoneName: PICKER_TIME_ZONE,
        is24Hour: uses24HourClock,
        onValueChange: (_event, date) => resolve(toTimeOfDay(date)),
        onDismiss: () => resolve(null),
        onError: () => resolve(null),
      });
    }),
  close() {
    // Rejects if there is no activity, and then there is no dialog either.
    DateTimePickerAndroid.dismiss("time").catch(() => {});
  },
};
