import type { ReactElement } from "react";

import { usePhoneStatus, useSimulator } from "../simulator/SimulatorContext";
import { Section } from "./Section";

const PROCESS_STATE_LABELS = {
  foreground: "On screen",
  background: "In the background",
  killed: "Not running",
};

export function AppSection(): ReactElement {
  const { killApp, openApp, relaunchApp, sendToBackground } = useSimulator();
  const { processState } = usePhoneStatus();

  return (
    <Section title="App" status={PROCESS_STATE_LABELS[processState]}>
      <button
        disabled={processState !== "foreground"}
        onClick={sendToBackground}
      >
        Background
      </button>
      <button disabled={processState === "foreground"} onClick={openApp}>
        Open
      </button>
      <button disabled={processState === "killed"} onClick={killApp}>
        Kill
      </button>
      <button onClick={relaunchApp}>Kill and relaunch</button>
    </Section>
  );
}
