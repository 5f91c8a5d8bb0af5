import { createId } from "../../src/core/createId";

test("creates a version 4 UUID", () => {
  expect(createId()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
});

test("creates a different id each time", () => {
  expect(new Set(Array.from({ length: 1000 }, createId)).size).toBe(1000);
});
