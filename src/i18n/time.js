const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const startOfDay = (time) => new Date(time).setHours(0, 0, 0, 0);

const DATE = { day: 'numeric', month: 'short', year: 'numeric' };

export const describeDay = (t, time) => new Date(time).toLocaleDateString(t.locale, DATE);

export const describeMoment = (t, time) =>
  new Date(time).toLocaleString(t.locale, { ...DATE, hour: 'numeric', minute: '2-digit' });

export function describeAge(t, time, now) {
  const minutes = Math.floor((now - time) / MINUTE_MS);
  const days = Math.round((startOfDay(now) - startOfDay(time)) / DAY_MS);
  // `now` may lag a little. Beyond a minute, some phone's clock was wrong.
  if (minutes < -1) return describeDay(t, time);
  if (minutes < 1) return t('time.justNow');
  if (minutes < 60) return t('time.minutesAgo', { count: minutes });
  if (days === 0) return t('time.hoursAgo', { count: Math.floor(minutes / 60) });
  if (days === 1) return t('time.yesterday');
  return describeDay(t, time);
}
