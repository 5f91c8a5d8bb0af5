import { usePreventRemove } from "@react-navigation/native";
import { useAtom, useAtomValue } from "jotai";
import { type ReactElement, useEffect } from "react";
import { Keyboard, StatusBar } from "react-native";

import {
  endedSessionAtom,
  sessionAtom,
  wakeUpPromptAtom,
} from "../../../atoms/sessionAtoms";
import { SceneTheme } from "../../../components/scene/SceneTheme";
import { OpenSessionScreen } from "./OpenSessionScreen";
import { SummaryScreen } from "./SummaryScreen";
import { WakeUpCheckScreen } from "./WakeUpCheckScreen";

/** One route for all of the session's screens. The state selects the screen, and Back cannot leave. */
export function SessionScreen(): ReactElement {
  const session = useAtomValue(sessionAtom);
  const wakeUpPrompt = useAtomValue(wakeUpPromptAtom);
  const [endedSession, setEndedSession] = useAtom(endedSessionAtom);
  usePreventRemove(true, () => {});

  // The interrupted screen's keyboard would cover Stop.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <SceneTheme>
      <StatusBar barStyle="light-content" />
      {session && (
        <OpenSessionScreen
          key={`${session.id}:${session.ringCount}`}
          session={session}
        />
      )}
      {wakeUpPrompt && <WakeUpCheckScreen ring={wakeUpPrompt} />}
      {endedSession && (
        <SummaryScreen
          session={endedSession}
          onDone={() => setEndedSession(null)}
        />
      )}
    </SceneTheme>
  );
}
