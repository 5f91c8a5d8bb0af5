import { useSetAtom } from "jotai";
import { useCallback, useState } from "react";

import { dispatchAtom } from "../../../atoms/runtimeAtoms";
import { createId } from "../../../core/createId";
import {
  appendDigits,
  getDurationError,
  toDurationSec,
  toEntry,
} from "../../../core/timer/durationEntry";
import { DEFAULT_SQUAT_TARGET } from "../../../models/fields";

export interface TimerForm {
  entry: string;
  durationSec: number;
  squatTarget: number;
  error: ReturnType<typeof getDurationError>;
  typeDigits(digits: string): void;
  deleteDigit(): void;
  fillDuration(durationSec: number): void;
  setSquatTarget(squatTarget: number): void;
  startTimer(): Promise<void>;
}

interface DurationInput {
  entry: string;
  /** The next digit replaces a `filled` entry. `rejected` shows the error of an empty one. */
  status: "typed" | "filled" | "rejected";
}

export function useTimerForm(): TimerForm {
  const dispatch = useSetAtom(dispatchAtom);
  const [{ entry, status }, setInput] = useState<DurationInput>({
    entry: "",
    status: "typed",
  });
  const [squatTarget, setSquatTarget] = useState(DEFAULT_SQUAT_TARGET);
  const durationSec = toDurationSec(entry);
  const error = getDurationError(durationSec);
  const fillDuration = useCallback(
    (value: number) => setInput({ entry: toEntry(value), status: "filled" }),
    [],
  );

  return {
    entry,
    durationSec,
    squatTarget,
    error: error === "empty" && status !== "rejected" ? null : error,
    typeDigits: (digits) =>
      setInput({
        entry: appendDigits(status === "filled" ? "" : entry, digits),
        status: "typed",
      }),
    deleteDigit: () => setInput({ entry: entry.slice(0, -1), status: "typed" }),
    fillDuration,
    setSquatTarget,
    async startTimer() {
      if (error) {
        setInput({ entry, status: "rejected" });
        return;
      }
      fillDuration(durationSec);
      await dispatch({
        type: "timerStarted",
        draft: { id: createId(), durationSec, squatTarget },
      });
    },
  };
}
