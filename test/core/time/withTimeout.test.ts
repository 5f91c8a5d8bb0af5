import { withTimeout } from "../../../src/core/time/withTimeout";

beforeEach(() => jest.useFakeTimers());

test("resolves with the result and leaves no timer", async () => {
  await expect(withTimeout(Promise.resolve(7), 1000)).resolves.toBe(7);
  expect(jest.getTimerCount()).toBe(0);
});

test("rejects with the operation's error", async () => {
  const operation = Promise.reject(new Error("Native call failed"));

  await expect(withTimeout(operation, 1000)).rejects.toThrow(
    "Native call failed",
  );
});

test("rejects when the operation does not settle in time", async () => {
  const result = withTimeout(new Promise(() => {}), 1000);

  jest.advanceTimersByTime(1000);

  await expect(result).rejects.toThrow("Operation exceeded timeoutMs 1000");
});
