import {
  getAudibleRing,
  getWakeUpPrompt,
} from "../../../src/core/rings/ringQueries";
import {
  createAppState,
  createPendingRing,
  createSession,
} from "../../fakes/factories";

const DUE_MS = Date.parse("2027-01-11T07:00Z");
const RING = createPendingRing();
const WAKE_UP_RING = createPendingRing({ isWakeUpCheck: true });

test("a pending ring is audible from its due time", () => {
  const state = createAppState({ pendingRings: [RING] });

  expect(getAudibleRing(state, DUE_MS - 1)).toBeNull();
  expect(getAudibleRing(state, DUE_MS)).toBe(RING);
});

test("a queued ring is silent while the user squats", () => {
  const state = createAppState({
    pendingRings: [RING],
    session: createSession({ state: "active" }),
  });

  expect(getAudibleRing(state, DUE_MS)).toBeNull();
});

test("a wake-up check prompts during the 60 s before it rings", () => {
  const state = createAppState({ pendingRings: [WAKE_UP_RING] });

  expect(getWakeUpPrompt(state, DUE_MS - 60_001)).toBeNull();
  expect(getWakeUpPrompt(state, DUE_MS - 60_000)).toBe(WAKE_UP_RING);
  expect(getWakeUpPrompt(state, DUE_MS)).toBeNull();
});

test("a wake-up check does not prompt during a session", () => {
  const state = createAppState({
    pendingRings: [WAKE_UP_RING],
    session: createSession(),
  });

  expect(getWakeUpPrompt(state, DUE_MS - 1)).toBeNull();
});
