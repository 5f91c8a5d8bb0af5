import type { ReactElement } from "react";

import { usePhoneStatus, useSimulator } from "../simulator/SimulatorContext";
import type { PhoneStatus } from "../simulator/status";
import { MOTIONS } from "./motions";
import { RecordingInput } from "./RecordingInput";
import { Section } from "./Section";

export function MotionSection(): ReactElement {
  const { playMotion } = useSimulator();
  const status = usePhoneStatus();

  return (
    <Section title="Motion" status={describeMotion(status)}>
      {Object.entries(MOTIONS).map(([label, motion]) => (
        <button
          key={label}
          disabled={!status.isSensorRunning}
          onClick={() => playMotion(motion)}
        >
          {label}
        </button>
      ))}
      <RecordingInput />
    </Section>
  );
}

function describeMotion({
  isSensorRunning,
  remainingMotionSec,
}: PhoneStatus): string {
  if (!isSensorRunning) {
    return "Off until the app counts squats";
  }
  return remainingMotionSec > 0
    ? `Moving, ${remainingMotionSec} s left`
    : "At rest";
}
