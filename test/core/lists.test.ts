import { mapItems, removeItems } from "../../src/core/lists";

const ITEMS = [1, 2, 3];

test("mapItems returns the updated items", () => {
  expect(mapItems(ITEMS, (item) => Math.min(item, 2))).toEqual([1, 2, 2]);
});

test("mapItems returns the same array when no item changes", () => {
  expect(mapItems(ITEMS, Math.abs)).toBe(ITEMS);
});

test("removeItems returns the other items", () => {
  expect(removeItems(ITEMS, (item) => item === 2)).toEqual([1, 3]);
});

test("removeItems returns the same array when no item matches", () => {
  expect(removeItems(ITEMS, (item) => item === 4)).toBe(ITEMS);
});
