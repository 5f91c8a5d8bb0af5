import type { ReactElement } from "react";

import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getStateKey,
} from "../../src/core/storage/keys";
import type { PlatformName } from "../../test/fakes/fakeScheduler";
import { usePhoneStatus, useSimulator } from "../simulator/SimulatorContext";
import { ConditionCheckbox } from "./ConditionCheckbox";
import { Section } from "./Section";

const TRUNCATED_JSON = '[{"id":';

export function MoreStatesSection(): ReactElement {
  const { overwriteRecord, resetData, setPlatform } = useSimulator();
  const { platform } = usePhoneStatus();

  return (
    <details>
      <summary>More states</summary>
      <Section title="System">
        <label>
          Platform
          <select
            value={platform}
            onChange={({ target }) => setPlatform(target.value as PlatformName)}
          >
            <option value="android">Android</option>
            <option value="ios">iOS</option>
          </select>
        </label>
        <ConditionCheckbox conditionId="twelveHourClock" />
        <ConditionCheckbox conditionId="largeFont" />
        {platform === "android" && (
          <>
            <ConditionCheckbox conditionId="exactAlarmsDenied" />
            <ConditionCheckbox conditionId="fullScreenDenied" />
            <ConditionCheckbox conditionId="batteryDenied" />
          </>
        )}
      </Section>
      <Section title="Faults">
        <ConditionCheckbox conditionId="schedulerFails" />
        <ConditionCheckbox conditionId="soundsFail" />
        <ConditionCheckbox conditionId="sensorSilent" />
        <ConditionCheckbox conditionId="timePickerThrows" />
      </Section>
      <Section title="Storage">
        <ConditionCheckbox conditionId="writesFail" />
        <ConditionCheckbox conditionId="readsFail" />
        <ConditionCheckbox conditionId="storageSlow" />
        <button
          onClick={() => overwriteRecord(getStateKey("alarms"), TRUNCATED_JSON)}
        >
          Corrupt alarms
        </button>
        <button
          onClick={() =>
            overwriteRecord(FORMAT_VERSION_KEY, String(FORMAT_VERSION + 1))
          }
        >
          Newer format
        </button>
        <button className="full-width" onClick={resetData}>
          Reset data
        </button>
      </Section>
    </details>
  );
}
