import { countReps, getState, startRinging } from "../../support/startApp";

test("makes no request from launch to a recorded session", async () => {
  const fetchSpy = jest
    .spyOn(globalThis, "fetch")
    .mockRejectedValue(new Error("The network is unavailable"));
  const phone = await startRinging();

  await countReps(phone, 5);

  expect(getState(phone).settings.totalReps).toBe(5);
  expect(fetchSpy).not.toHaveBeenCalled();
});
