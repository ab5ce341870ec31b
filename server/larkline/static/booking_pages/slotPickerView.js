// Days and times are native radio buttons, which gives them arrow keys and screen reader support.
import { formatDay, formatMonth, formatTime, getIsoWeekday, listDays } from './dates.js';

export function renderMonth(month, openDays, selectedDay) {
  const days = listDays(month);
  const choices = days.map((day, index) =>
    createChoice(index + 1, {
      name: 'day',
      value: day,
      ariaLabel: formatDay(day),
      disabled: !openDays.has(day),
      checked: day === selectedDay,
    }),
  );
  choices[0].style.gridColumnStart = getIsoWeekday(days[0]);
  document.getElementById('month-title').textContent = formatMonth(month);
  document.getElementById('days').replaceChildren(...choices);
}

export function renderTimes(day, startTimes, timeZone, selectedStartAt) {
  const labels = startTimes.map((startAt) => formatTime(startAt, timeZone));
  // An hour occurs twice on the day on which clocks go back.
  const timeZoneName = new Set(labels).size < labels.length ? 'short' : undefined;
  const choices = startTimes.map((startAt) =>
    createChoice(formatTime(startAt, timeZone, timeZoneName), {
      name: 'startAt',
      value: startAt,
      checked: startAt === selectedStartAt,
    }),
  );
  renderStatus(formatDay(day, 'short'));
  document.getElementById('slots').append(...choices);
}

export function renderStatus(title, message = '', { canRetry = false } = {}) {
  document.getElementById('day-title').textContent = title;
  document.getElementById('slots').replaceChildren();
  document.getElementById('picker-status').textContent = message;
  document.getElementById('reload-slots').hidden = !canRetry;
}

export function renderPickerError(text) {
  document.getElementById('picker-error').textContent = text;
}

function createChoice(textContent, inputProperties) {
  const label = Object.assign(document.createElement('label'), { className: 'choice' });
  label.append(
    Object.assign(document.createElement('input'), { type: 'radio', ...inputProperties }),
    Object.assign(document.createElement('span'), { textContent }),
  );
  return label;
}
