import type { LocalDate } from "../../models/fields";
import type { Streak } from "../../models/records";
import { addDays, countDaysBetween } from "../time/localDate";

/** More than one is kept because dates arrive out of order after a clock or zone change. */
const MAX_STREAK_COUNT = 10;

/** Adds a day with reps, merging the streaks that contain or adjoin it. */
export function addStreakDate(streaks: Streak[], date: LocalDate): Streak[] {
  const earlier = streaks.filter(
    ({ lastDate }) => lastDate < addDays(date, -1),
  );
  const later = streaks.filter(({ firstDate }) => firstDate > addDays(date, 1));
  const merged = streaks
    .slice(earlier.length, streaks.length - later.length)
    .reduce(mergeStreaks, { firstDate: date, lastDate: date });
  return [...earlier, merged, ...later].slice(-MAX_STREAK_COUNT);
}

/** A streak that reached yesterday is still current, because today is not over. */
export function countStreakDays(streaks: Streak[], today: LocalDate): number {
  const yesterday = addDays(today, -1);
  const streak = streaks.find(
    ({ firstDate, lastDate }) => firstDate <= today && lastDate >= yesterday,
  );
  if (!streak) {
    return 0;
  }
  return (
    countDaysBetween(
      streak.firstDate,
      streak.lastDate === yesterday ? yesterday : today,
    ) + 1
  );
}

function mergeStreaks(first: Streak, second: Streak): Streak {
  return {
    firstDate:
      first.firstDate < second.firstDate ? first.firstDate : second.firstDate,
    lastDate:
      first.lastDate > second.lastDate ? first.lastDate : second.lastDate,
  };
}
