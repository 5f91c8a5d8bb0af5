import { useSetAtom } from "jotai";
import { type ReactElement, useState } from "react";

import { dispatchAtom } from "../../../atoms/runtimeAtoms";
import {
  getIdleDeadlineMs,
  IDLE_TIMEOUT_MS,
} from "../../../core/session/reduceSession";
import type { SquatSession } from "../../../models/session";
import { ReRingCountdown } from "../components/ReRingCountdown";
import { EmergencyCodeScreen } from "./EmergencyCodeScreen";
import { RingingScreen } from "./RingingScreen";
import { SquatChallengeScreen } from "./SquatChallengeScreen";

interface OpenSessionScreenProps {
  session: SquatSession;
}

/** The screens of one ring: Ringing, then Squat Challenge or Emergency Code. */
export function OpenSessionScreen({
  session,
}: OpenSessionScreenProps): ReactElement {
  const dispatch = useSetAtom(dispatchAtom);
  const [isEmergencyCodeOpen, setIsEmergencyCodeOpen] = useState(false);
  const idleDeadlineMs = getIdleDeadlineMs(session);

  function silenceRing(): void {
    dispatch({ type: "ringSilenced" });
  }

  function openEmergencyCode(): void {
    setIsEmergencyCodeOpen(true);
    silenceRing();
  }

  if (idleDeadlineMs === null) {
    return (
      <RingingScreen
        session={session}
        onStop={silenceRing}
        onEmergencyStop={openEmergencyCode}
      />
    );
  }
  const countdown = (
    <ReRingCountdown deadlineMs={idleDeadlineMs} timeoutMs={IDLE_TIMEOUT_MS} />
  );
  return isEmergencyCodeOpen ? (
    <EmergencyCodeScreen
      countdown={countdown}
      onBack={() => setIsEmergencyCodeOpen(false)}
    />
  ) : (
    <SquatChallengeScreen
      session={session}
      countdown={countdown}
      onEmergencyStop={openEmergencyCode}
    />
  );
}
