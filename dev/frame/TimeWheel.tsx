import type { ReactElement } from "react";

import type { TimeWheelProps } from "../../src/core/platform/timePicker";
import { WheelColumn } from "./WheelColumn";

const DAY_PERIODS = [
  { label: "AM", startHour: 0 },
  { label: "PM", startHour: 12 },
];

export function TimeWheel({
  value,
  uses24HourClock,
  isDark,
  onChange,
}: TimeWheelProps): ReactElement {
  const hourInPeriod = value.hour % 12;
  const periodStartHour = value.hour - hourInPeriod;
  const setHour = (hour: number): void =>
    onChange({ hour, minute: value.minute });

  return (
    <div className={isDark ? "time-wheel dark" : "time-wheel"}>
      {uses24HourClock ? (
        <WheelColumn
          label="Hour"
          min={0}
          max={23}
          value={value.hour}
          onChange={setHour}
        />
      ) : (
        <WheelColumn
          label="Hour"
          min={1}
          max={12}
          value={hourInPeriod || 12}
          onChange={(hour) => setHour(periodStartHour + (hour % 12))}
        />
      )}
      <span aria-hidden>:</span>
      <WheelColumn
        label="Minute"
        min={0}
        max={59}
        value={value.minute}
        onChange={(minute) => onChange({ hour: value.hour, minute })}
      />
      {!uses24HourClock && (
        <div className="day-periods">
          {DAY_PERIODS.map(({ label, startHour }) => (
            <button
              key={label}
              aria-pressed={startHour === periodStartHour}
              onClick={() => setHour(startHour + hourInPeriod)}
            >
              {label}
            </button>
          ))}
        </div>
      )}
    </div>
  );
}
