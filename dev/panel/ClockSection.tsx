import { type ReactElement, useState } from "react";

import { MINUTE_MS } from "../../src/core/time/units";
import { usePhoneStatus, useSimulator } from "../simulator/SimulatorContext";
import { Section } from "./Section";

const CLOCK_FORMAT = new Intl.DateTimeFormat("en-GB", {
  weekday: "short",
  day: "numeric",
  month: "short",
  hour: "2-digit",
  minute: "2-digit",
  second: "2-digit",
});

export function ClockSection(): ReactElement {
  const { jumpToNextRing, skipTime } = useSimulator();
  const { nowMs } = usePhoneStatus();
  const [hasJumpFailed, setHasJumpFailed] = useState(false);

  return (
    <Section
      title="Clock"
      status={
        hasJumpFailed ? "No alarm or timer is set" : CLOCK_FORMAT.format(nowMs)
      }
    >
      <button
        onClick={() => setHasJumpFailed(!jumpToNextRing())}
        onBlur={() => setHasJumpFailed(false)}
      >
        Jump to next ring
      </button>
      <button onClick={() => skipTime(MINUTE_MS)}>Skip 60 s</button>
    </Section>
  );
}
