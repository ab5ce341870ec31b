// A day is "yyyy-MM-dd" and a month is "yyyy-MM". Date parses both as midnight UTC.

export function getLocalDay(instant, timeZone) {
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
  const [month, day, year] = formatInstant(instant, options).split('/');
  return `${year}-${month}-${day}`;
}

export function getLocalMonth(instant, timeZone) {
  return getLocalDay(instant, timeZone).slice(0, 7);
}

export function shiftMonth(month, monthCount) {
  const date = new Date(month);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

export function listDays(month) {
  const dayCount = new Date(Date.parse(shiftMonth(month, 1)) - 1).getUTCDate();
  return Array.from(
    { length: dayCount },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
}

export function getIsoWeekday(day) {
  return new Date(day).getUTCDay() || 7;
}

export function formatMonth(month) {
  return formatInstant(month, { timeZone: 'UTC', month: 'long', year: 'numeric' });
}

export function formatDay(day, monthStyle = 'long') {
  return formatInstant(day, {
    timeZone: 'UTC',
    weekday: 'long',
    month: monthStyle,
    day: 'numeric',
  });
}

export function formatTime(instant, timeZone, timeZoneName) {
  return formatInstant(instant, { timeZone, timeZoneName, hour: 'numeric', minute: '2-digit' });
}

export function formatTimeZone(timeZone) {
  return `${timeZone.split('/').at(-1).replaceAll('_', ' ')} time`;
}

// Constructing a formatter is slow, and a month can have thousands of slots.
const formatters = new Map();

function formatInstant(instant, options) {
  const key = JSON.stringify(options);
  if (!formatters.has(key)) formatters.set(key, new Intl.DateTimeFormat('en-US', options));
  return formatters.get(key).format(new Date(instant));
}
