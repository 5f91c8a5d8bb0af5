import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";

import type { TimeWheelProps } from "../timePicker";
import { PICKER_TIME_ZONE, toPickerDate, toTimeOfDay } from "./pickerDate";

export function TimeWheel({
  value,
  uses24HourClock,
  locale,
  isDark,
  onChange,
}: TimeWheelProps): ReactElement {
  // UIDatePicker takes its hour cycle from its locale only.
  const localeIdentifier = `${locale}@hours=${uses24HourClock ? "h23" : "h12"}`;

  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={toPickerDate(value)}
      timeZoneName={PICKER_TIME_ZONE}
      locale={localeIdentifier}
      themeVariant={isDark ? "dark" : "light"}
      onValueChange={(_event, date) => onChange(toTimeOfDay(date))}
    />
  );
}
