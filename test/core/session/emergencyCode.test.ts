import {
  createEmergencyCode,
  isMatchingEntry,
  recordFailure,
} from "../../../src/core/session/emergencyCode";

const CODE = { code: "ACE347", failures: 0 };

afterEach(() => jest.restoreAllMocks());

test("creates codes of 6 letters and digits without look-alikes", () => {
  const codes = Array.from({ length: 200 }, () => createEmergencyCode().code);

  expect(codes.filter((code) => !/^[A-Z\d]{6}$/.test(code))).toEqual([]);
  expect(codes.join("")).not.toMatch(/[0OQD1IL2Z5S6G8BUV]/);
});

test.each(["ACE347", "ace347", " ACE 347 ", "ａｃｅ\u3000３４７"])(
  "accepts the entry %j",
  (entry) => {
    expect(isMatchingEntry(CODE, entry)).toBe(true);
  },
);

test.each(["", "ACE34", "ACE3477", "ACE349"])(
  "rejects the entry %j",
  (entry) => {
    expect(isMatchingEntry(CODE, entry)).toBe(false);
  },
);

test("keeps the code after two failures", () => {
  expect(recordFailure(recordFailure(CODE))).toEqual({
    code: "ACE347",
    failures: 2,
  });
});

test("replaces the code on the third failure", () => {
  jest.spyOn(Math, "random").mockReturnValue(0);

  expect(recordFailure({ ...CODE, failures: 2 })).toEqual({
    code: "AAAAAA",
    failures: 0,
  });
});
