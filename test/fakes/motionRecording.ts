import type { MotionReading, Vector3 } from "../../src/core/platform/motion";

const COLUMNS = ["timestampMs", "ax", "ay", "az", "gx", "gy", "gz"] as const;
const HEADER = COLUMNS.join(",");
const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
/** Keeps an error readable when the input is a binary file. */
const MAX_QUOTED_LENGTH = 60;

interface RecordedReading extends MotionReading {
  gravity: Vector3;
}

interface CsvRow {
  lineNumber: number;
  fields: string[];
}

/**
 * Parses CSV with the header `timestampMs,ax,ay,az,gx,gy,gz`, where `a` is the acceleration
 * including gravity and `g` is gravity. Throws an error that names the invalid line and value.
 */
export function parseMotionRecording(csvText: string): RecordedReading[] {
  const [header = { lineNumber: 1, fields: [] }, ...rows] = splitRows(csvText);
  const headerText = header.fields.join(",");
  if (headerText.toLowerCase() !== HEADER.toLowerCase()) {
    throw createRowError(header, `the header must be "${HEADER}"`, headerText);
  }
  if (rows.length === 0) {
    throw new Error(
      `Line ${header.lineNumber}: the header must be followed by at least 1 reading, received 0`,
    );
  }
  return rows.map(parseReading);
}

function splitRows(csvText: string): CsvRow[] {
  // `trim` also removes a byte order mark.
  return csvText.split(/\r\n|\r|\n/).flatMap((line, index) =>
    line.trim() === ""
      ? []
      : {
          lineNumber: index + 1,
          fields: line.split(",").map((field) => field.trim()),
        },
  );
}

function parseReading(row: CsvRow): RecordedReading {
  if (row.fields.length !== COLUMNS.length) {
    throw createRowError(
      row,
      `a reading must have ${COLUMNS.length} values`,
      row.fields.join(","),
    );
  }
  return {
    timestampMs: parseField(row, "timestampMs"),
    acceleration: {
      x: parseField(row, "ax"),
      y: parseField(row, "ay"),
      z: parseField(row, "az"),
    },
    gravity: {
      x: parseField(row, "gx"),
      y: parseField(row, "gy"),
      z: parseField(row, "gz"),
    },
  };
}

function parseField(row: CsvRow, column: (typeof COLUMNS)[number]): number {
  const field = row.fields[COLUMNS.indexOf(column)] ?? "";
  const value = Number(field);
  if (!DECIMAL_PATTERN.test(field) || !Number.isFinite(value)) {
    throw createRowError(row, `${column} must be a finite number`, field);
  }
  return value;
}

function createRowError(
  row: CsvRow,
  requirement: string,
  received: string,
): Error {
  const excerpt =
    received.length > MAX_QUOTED_LENGTH
      ? `${received.slice(0, MAX_QUOTED_LENGTH)}…`
      : received;
  return new Error(
    `Line ${row.lineNumber}: ${requirement}, received "${excerpt}"`,
  );
}
