import { z } from "zod";

import {
  createListDecoder,
  createValueDecoder,
} from "../../../src/core/storage/decoders";

test.each([
  [null, 3, false],
  ["5", 5, false],
  ['"5"', 3, true],
  ["", 3, true],
])(
  "decodes the value %j as %j, with isCorrupt %j",
  (text, value, isCorrupt) => {
    expect(createValueDecoder(z.number(), 3)(text)).toEqual({
      value,
      isCorrupt,
    });
  },
);

test.each([
  [null, [], false],
  ["[1,2]", [1, 2], false],
  ["[1,null,2]", [1, 2], true],
  ["[1,2", [], true],
  ["{}", [], true],
])("decodes the list %j as %j, with isCorrupt %j", (text, value, isCorrupt) => {
  expect(createListDecoder(z.number())(text)).toEqual({ value, isCorrupt });
});
