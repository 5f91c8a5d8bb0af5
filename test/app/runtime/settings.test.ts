import {
  dispatchEvent,
  getState,
  openApp,
  setUpPhone,
  startApp,
} from "../../support/startApp";

test("a fresh install starts with the defaults and reports no fault", async () => {
  const phone = setUpPhone();
  phone.storage.entries = {};

  await openApp(phone);

  expect(getState(phone)).toMatchObject({
    settings: { sensitivity: 3, language: "system", safetyAcknowledged: false },
    hasQuarantineNotice: false,
  });
});

test("a changed setting survives a kill", async () => {
  const phone = await startApp();

  await dispatchEvent(phone, {
    type: "settingsChanged",
    changes: { sensitivity: 5 },
  });
  phone.killApp();
  await openApp(phone);

  expect(getState(phone).settings.sensitivity).toBe(5);
});

test("an invalid setting is rejected without blocking later events", async () => {
  const phone = await startApp();

  await expect(
    dispatchEvent(phone, {
      type: "settingsChanged",
      changes: { sensitivity: 6 },
    }),
  ).rejects.toThrow("sensitivity");
  await dispatchEvent(phone, {
    type: "settingsChanged",
    changes: { theme: "dark" },
  });

  expect(getState(phone).settings).toMatchObject({
    sensitivity: 3,
    theme: "dark",
  });
});
