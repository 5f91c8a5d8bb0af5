import { DAY_MS, MINUTE_MS } from "./units";

interface ZoneCache {
  formatter: Intl.DateTimeFormat;
  offsetsByEpochMs: Map<number, number>;
}

const WALL_TIME_OPTIONS: Intl.DateTimeFormatOptions = {
  hour12: false,
  year: "numeric",
  month: "numeric",
  day: "numeric",
  hour: "numeric",
  minute: "numeric",
};

const zoneCaches = new Map<string, ZoneCache>();

/** Returns how far the wall time in `timeZone` is ahead of UTC at `epochMs`. */
export function getUtcOffsetMs(epochMs: number, timeZone: string): number {
  // `Intl` is a slow native call on Hermes. On a day without a transition, the
  // cached offset at the day's start serves every instant.
  const dayStartMs = Math.floor(epochMs / DAY_MS) * DAY_MS;
  const startOffsetMs = readOffsetMs(dayStartMs, timeZone);
  if (startOffsetMs === readOffsetMs(dayStartMs + DAY_MS, timeZone)) {
    return startOffsetMs;
  }
  return readOffsetMs(Math.floor(epochMs / MINUTE_MS) * MINUTE_MS, timeZone);
}

/** `epochMs` must be a whole minute. */
function readOffsetMs(epochMs: number, timeZone: string): number {
  const { formatter, offsetsByEpochMs } = getZoneCache(timeZone);
  let offsetMs = offsetsByEpochMs.get(epochMs);
  if (offsetMs === undefined) {
    offsetMs = toWallMs(formatter.formatToParts(epochMs)) - epochMs;
    offsetsByEpochMs.set(epochMs, offsetMs);
  }
  return offsetMs;
}

function toWallMs(parts: Intl.DateTimeFormatPart[]): number {
  const getField = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  return Date.UTC(
    getField("year"),
    getField("month") - 1,
    getField("day"),
    // Some engines format midnight as hour 24 of the same date.
    getField("hour") % 24,
    getField("minute"),
  );
}

function getZoneCache(timeZone: string): ZoneCache {
  let cache = zoneCaches.get(timeZone);
  if (!cache) {
    cache = {
      formatter: createFormatter(timeZone),
      offsetsByEpochMs: new Map(),
    };
    zoneCaches.set(timeZone, cache);
  }
  return cache;
}

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat("en-US", { ...WALL_TIME_OPTIONS, timeZone });
  } catch {
    // `Intl` rejects some ids that a phone reports, such as GMT+05:30. Its default is the phone's zone.
    return new Intl.DateTimeFormat("en-US", WALL_TIME_OPTIONS);
  }
}
