const DAY_DURATION_MS = 24 * 60 * 60 * 1000;

function getStartOfDay(date) {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate());
}

/**
 * Returns the time from `date` to `now` in local calendar days, as `{unit, count}`. `unit` is
 * `today` (also for a future date), `yesterday`, `days`, `months` or `years`.
 */
export function getElapsedPeriod(date, now) {
  // Rounding absorbs the hour that a daylight saving change adds or removes.
  const dayCount = Math.round((getStartOfDay(now) - getStartOfDay(date)) / DAY_DURATION_MS);
  if (dayCount <= 0) return { unit: 'today', count: 0 };
  if (dayCount === 1) return { unit: 'yesterday', count: 1 };
  if (dayCount < 30) return { unit: 'days', count: dayCount };
  if (dayCount < 365) return { unit: 'months', count: Math.floor(dayCount / 30) };
  return { unit: 'years', count: Math.floor(dayCount / 365) };
}
