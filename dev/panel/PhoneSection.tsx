import type { ReactElement } from "react";

import { usePhoneStatus, useSimulator } from "../simulator/SimulatorContext";
import { ConditionCheckbox } from "./ConditionCheckbox";
import { Section } from "./Section";

export function PhoneSection(): ReactElement {
  const { loadSampleData } = useSimulator();
  const { playingFile } = usePhoneStatus();

  return (
    <Section
      title="Phone"
      status={playingFile ? `Playing ${playingFile}` : "Silent"}
    >
      <ConditionCheckbox conditionId="notificationsDenied" />
      <ConditionCheckbox conditionId="sensorRemoved" />
      <button className="full-width" onClick={loadSampleData}>
        Load sample data
      </button>
    </Section>
  );
}
