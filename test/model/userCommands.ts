import { MINUTE_MS, SECOND_MS } from "../../src/core/time/units";
import type { Alarm } from "../../src/models/alarm";
import { advanceClock } from "../support/startApp";
import { getWallTime } from "./oracle/calendar";
import type { RecordingPhone } from "./recordingPhone";
import type { UserCommand } from "./sequences";

/** Returns a function that performs a command if the screen that the app shows allows it. */
export function createUser(
  recorder: RecordingPhone,
): (command: UserCommand) => Promise<void> {
  const { phone, dispatchEvent, getAppState } = recorder;
  let deletedAlarm: Alarm | undefined;
  let timerCount = 0;

  /** Presses Stop. A rep within a second of the idle deadline has no single correct outcome. */
  async function prepareRep(): Promise<void> {
    const deadlineMs = Date.parse(getAppState()?.session?.idleDeadlineAt ?? "");
    if (deadlineMs - phone.clock.getNowMs() < SECOND_MS) {
      await recorder.recordStep("other", () => advanceClock(2 * SECOND_MS));
    }
    if (getAppState()?.session?.state !== "active") {
      await dispatchEvent({ type: "ringSilenced" });
    }
  }

  async function performInSession(
    command: UserCommand,
    sessionId: string,
  ): Promise<void> {
    if (command.type === "enterCode") {
      await dispatchEvent({ type: "ringSilenced" });
      await dispatchEvent({ type: "emergencyCodeAccepted" });
    } else if (command.type === "squat") {
      await dispatchEvent({ type: "ringSilenced" });
      for (
        let index = 0;
        index < command.repCount && getAppState()?.session?.id === sessionId;
        index++
      ) {
        await prepareRep();
        await dispatchEvent({ type: "repCounted" });
      }
    }
  }

  async function performInTabs(
    command: UserCommand,
    alarms: Alarm[],
  ): Promise<void> {
    if (command.type === "saveAlarm") {
      const { fields, time } = command;
      const timeOfDay =
        "minutesAhead" in time
          ? getWallTime(
              phone.clock.getNowMs() + time.minutesAhead * MINUTE_MS,
              phone.clock.timeZone,
            )
          : time;
      await dispatchEvent({
        type: "alarmSaved",
        draft: { ...fields, ...timeOfDay },
      });
    } else if (command.type === "startTimer") {
      timerCount += 1;
      await dispatchEvent({
        type: "timerStarted",
        draft: {
          id: `timer-${timerCount}`,
          durationSec: command.durationSec,
          squatTarget: 2,
        },
      });
    } else if (command.type === "undoDelete" && deletedAlarm) {
      await dispatchEvent({ type: "alarmRestored", alarm: deletedAlarm });
      deletedAlarm = undefined;
    } else if (command.type === "edit") {
      const { event } = command;
      if ((await dispatchEvent(event)) && event.type === "alarmDeleted") {
        deletedAlarm = alarms.find(({ id }) => id === event.alarmId);
      }
    }
  }

  return async (command) => {
    if (!phone.lifecycle.isActive()) {
      await recorder.openApp();
    }
    const state = getAppState();
    if (state?.session) {
      await performInSession(command, state.session.id);
    } else if (state) {
      await performInTabs(command, state.alarms);
    }
  };
}
