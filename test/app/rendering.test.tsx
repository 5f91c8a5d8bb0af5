import { createSession, createTimerRun } from "../fakes/factories";
import { createSitDownMotion } from "../fakes/syntheticMotion";
import {
  advanceClockAndRender,
  renderApp,
  runSystemAction,
} from "../support/renderApp";
import { listRenderedTexts, renderProfiledApp } from "../support/renderCounts";
import { openTab, pressButton } from "../support/userActions";

test("commits nothing while only the measured depth changes", async () => {
  const { phone, countCommits } = await renderProfiledApp({
    state: { session: createSession() },
  });
  await pressButton("Stop");

  const commitCount = await countCommits(() =>
    runSystemAction(() => phone.motion.emitReadings(createSitDownMotion())),
  );

  expect(commitCount).toBe(0);
});

test("renders only the countdown on a tick", async () => {
  await renderApp({ state: { timerRuns: [createTimerRun()] } });
  await openTab("Timer");
  await advanceClockAndRender(1000);

  const texts = await listRenderedTexts(() => advanceClockAndRender(1000));

  expect(texts).toEqual(["1:58"]);
});

test("does not tick a countdown that is out of view", async () => {
  const { countCommits } = await renderProfiledApp({
    state: { timerRuns: [createTimerRun()] },
  });
  await openTab("Timer");
  await openTab("Settings");
  await advanceClockAndRender(1000);

  const commitCount = await countCommits(() => advanceClockAndRender(30_000));

  expect(commitCount).toBe(0);
});
