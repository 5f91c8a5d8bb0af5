import { type ChangeEvent, type ReactElement, useState } from "react";

import { parseMotionRecording } from "../../test/fakes/motionRecording";
import { usePhoneStatus, useSimulator } from "../simulator/SimulatorContext";

export function RecordingInput(): ReactElement {
  const { playMotion } = useSimulator();
  const { isSensorRunning } = usePhoneStatus();
  const [errorText, setErrorText] = useState<string | null>(null);

  async function replayRecording({
    target,
  }: ChangeEvent<HTMLInputElement>): Promise<void> {
    const file = target.files?.[0];
    if (!file) {
      return;
    }
    // Without this, selecting the same file again fires no change event.
    target.value = "";
    setErrorText(null);
    try {
      playMotion(parseMotionRecording(await file.text()));
    } catch (error) {
      setErrorText(`Cannot replay ${file.name}. ${(error as Error).message}`);
    }
  }

  return (
    <>
      <label className="file-button">
        Replay a CSV recording
        <input
          type="file"
          accept=".csv,text/csv"
          disabled={!isSensorRunning}
          onChange={replayRecording}
        />
      </label>
      {errorText && <p role="alert">{errorText}</p>}
    </>
  );
}
