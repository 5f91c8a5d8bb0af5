import fc from "fast-check";

import type { PlatformName } from "../fakes/fakeScheduler";
import { listSituations, SITUATION_NAMES } from "./coverage";
import { findMissingOccurrences } from "./properties/nextOccurrence";
import { findMissingReRings } from "./properties/reRing";
import { findInvalidSessionEnds } from "./properties/sessionEnd";
import { findRepeatedSessions } from "./properties/sessionStart";
import { findWrongTotals } from "./properties/totals";
import { runSequence } from "./runSequence";
import { type Sequence, sequenceArbitrary } from "./sequences";

/** The number of sequences for each platform. */
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 80);
const SEED = Number(process.env.MODEL_SEED ?? 1);
/** Leaves time to shrink a failing sequence. */
const TIMEOUT_MS = 300_000 + RUN_COUNT * 1000;

jest.setTimeout(TIMEOUT_MS);

async function evaluateSequence(platform: PlatformName, sequence: Sequence) {
  const steps = await runSequence(platform, sequence);
  return {
    missingOccurrences: [...findMissingOccurrences(steps)],
    repeatedSessions: [...findRepeatedSessions(steps)],
    missingReRings: [...findMissingReRings(steps)],
    invalidSessionEnds: [...findInvalidSessionEnds(steps)],
    wrongTotals: [...findWrongTotals(steps)],
    situations: listSituations(steps),
  };
}

type Evaluation = Awaited<ReturnType<typeof evaluateSequence>>;

describe.each([
  ["android", SEED],
  ["ios", SEED + 1],
] as const)("on %s with seed %d", (platform, seed) => {
  // Every property uses the same seed, so each sequence is run once for all of them.
  const evaluations = new Map<string, Evaluation>();

  async function forEachSequence(inspect: (evaluation: Evaluation) => void) {
    const property = fc.asyncProperty(sequenceArbitrary, async (sequence) => {
      const key = JSON.stringify(sequence);
      const evaluation =
        evaluations.get(key) ?? (await evaluateSequence(platform, sequence));
      evaluations.set(key, evaluation);
      inspect(evaluation);
    });
    await fc.assert(property, { seed, numRuns: RUN_COUNT, unbiased: true });
  }

  function expectNone(violation: keyof Evaluation) {
    return forEachSequence((evaluation) =>
      expect(evaluation[violation]).toEqual([]),
    );
  }

  test("the nearest enabled occurrence is always pending", () =>
    expectNone("missingOccurrences"));

  test("no occurrence starts two sessions", () =>
    expectNone("repeatedSessions"));

  test("an open session always has a re-ring pending", () =>
    expectNone("missingReRings"));

  test("a session ends only by completion, the code or the 10-minute rule", () =>
    expectNone("invalidSessionEnds"));

  test("the total equals the daily stats and the counted sessions", () =>
    expectNone("wrongTotals"));

  test("the sequences reach sessions, overlaps and faults", async () => {
    const reached = new Set<string>();

    await forEachSequence(({ situations }) =>
      situations.forEach((name) => reached.add(name)),
    );

    expect(reached).toEqual(new Set(SITUATION_NAMES));
  });
});
