import { createSampleEntries } from "../../dev/simulator/sampleData";
import { getState, startApp } from "../support/startApp";

test.each([
  ["2027-01-11T06:00:00.000Z", "UTC"],
  ["2028-03-12T23:30:00.000Z", "America/New_York"],
  ["2030-12-31T15:00:00.000Z", "Asia/Tokyo"],
])(
  "loads at %s in %s with nothing corrupt, missed or ringing",
  async (now, timeZone) => {
    const phone = await startApp({
      now,
      timeZone,
      configure({ storage }) {
        storage.entries = createSampleEntries(Date.parse(now), timeZone);
      },
    });

    const state = getState(phone);
    expect(state).toMatchObject({
      hasQuarantineNotice: false,
      missedAlarms: [],
      session: null,
    });
    expect(state.alarms).toHaveLength(3);
    expect(state.timerRuns).toHaveLength(4);
    expect(state.settings.totalReps).toBeGreaterThan(1000);
  },
);
