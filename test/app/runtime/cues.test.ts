import {
  advanceClock,
  countReps,
  dispatchEvent,
  openApp,
  startRinging,
} from "../../support/startApp";

test("gives each rep a tick and the last one a finish, by sound and touch", async () => {
  const phone = await startRinging();

  await countReps(phone, 5);

  expect(phone.sound.cues).toEqual(["rep", "rep", "rep", "rep", "finish"]);
  expect(phone.haptics.cues).toEqual(["rep", "rep", "rep", "rep", "finish"]);
});

test("warns 10 s before a re-ring", async () => {
  const phone = await startRinging();
  await dispatchEvent(phone, { type: "ringSilenced" });

  await advanceClock(49_999);
  expect(phone.sound.cues).toEqual([]);

  await advanceClock(1);
  expect(phone.sound.cues).toEqual(["warning"]);
});

test("warns once for each idle timeout", async () => {
  const phone = await startRinging();
  await dispatchEvent(phone, { type: "ringSilenced" });
  await advanceClock(55_000);
  await openApp(phone);

  await countReps(phone, 1);
  await advanceClock(60_000);

  expect(phone.sound.cues).toEqual(["warning", "rep", "warning"]);
});

test("plays no finish for an emergency stop", async () => {
  const phone = await startRinging();

  await dispatchEvent(phone, { type: "emergencyCodeAccepted" });

  expect(phone.sound.cues).toEqual([]);
});

test("repeats no tick when a session resumes", async () => {
  const phone = await startRinging();
  await countReps(phone, 1);
  phone.killApp();

  await openApp(phone);

  expect(phone.sound.cues).toEqual(["rep"]);
});
