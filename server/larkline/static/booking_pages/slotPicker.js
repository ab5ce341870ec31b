import { formatTimeZone, getLocalDay, getLocalMonth, shiftMonth } from './dates.js';
import { renderMonth, renderPickerError, renderStatus, renderTimes } from './slotPickerView.js';

const DAY_MS = 86_400_000;

export const picker = document.getElementById('slot-picker');
const { slotsUrl, firstSlotAt, horizonEnd } = picker.dataset;
const zoneSelect = picker.elements.timeZone;
const previousButton = document.getElementById('previous-month');
const nextButton = document.getElementById('next-month');

let month;
let startTimes = [];
let abortController;

/** Returns `timeZone`, and `day` and `startAt` once they are chosen. */
export function getSelection() {
  return Object.fromEntries(new FormData(picker));
}

export async function loadMonth(requestedMonth = month) {
  const selection = getSelection();
  const firstMonth = getLocalMonth(firstSlotAt, selection.timeZone);
  const lastMonth = getLocalMonth(Date.parse(horizonEnd) - 1, selection.timeZone);
  month = requestedMonth;
  // A button with the disabled attribute would lose the keyboard focus.
  previousButton.ariaDisabled = month <= firstMonth;
  nextButton.ariaDisabled = month >= lastMonth;
  document.getElementById('time-zone-name').textContent = formatTimeZone(selection.timeZone);
  renderMonth(month, new Set());
  renderStatus('Loading times');

  abortController?.abort();
  abortController = new AbortController();
  try {
    startTimes = await fetchStartTimes(abortController.signal);
  } catch (error) {
    if (error.name !== 'AbortError')
      renderStatus('Times didn’t load', 'Check your connection.', { canRetry: true });
    return;
  }
  showOpenDays(selection);
}

async function fetchStartTimes(signal) {
  // A day on either side covers the month in every time zone.
  const range = new URLSearchParams({
    from: new Date(Date.parse(month) - DAY_MS).toISOString(),
    to: new Date(Date.parse(shiftMonth(month, 1)) + DAY_MS).toISOString(),
  });
  const response = await fetch(`${slotsUrl}?${range}`, { signal });
  if (!response.ok) throw new Error(`Slot request failed with status=${response.status}`);
  return (await response.json()).items.map((slot) => slot.startAt);
}

function showOpenDays({ timeZone, day, startAt }) {
  const slotDays = startTimes.map((startTime) => getLocalDay(startTime, timeZone));
  const openDays = new Set(slotDays.filter((slotDay) => slotDay.startsWith(month)));
  if (openDays.size === 0) return renderStatus('No open times', 'Please try another month.');
  const preferredDay = startAt ? getLocalDay(startAt, timeZone) : day;
  renderMonth(month, openDays, openDays.has(preferredDay) ? preferredDay : [...openDays][0]);
  showTimes(startAt);
}

function showTimes(selectedStartAt) {
  const { day, timeZone } = getSelection();
  const dayStartTimes = startTimes.filter((startAt) => getLocalDay(startAt, timeZone) === day);
  renderTimes(day, dayStartTimes, timeZone, selectedStartAt);
}

function selectInitialTimeZone() {
  const timeZone = picker.dataset.timeZone || Intl.DateTimeFormat().resolvedOptions().timeZone;
  if (![...zoneSelect.options].some((option) => option.value === timeZone))
    zoneSelect.prepend(new Option(formatTimeZone(timeZone), timeZone));
  zoneSelect.value = timeZone;
}

function bindMonthButton(button, monthCount) {
  button.addEventListener('click', () => {
    if (button.ariaDisabled !== 'true') loadMonth(shiftMonth(month, monthCount));
  });
}

bindMonthButton(previousButton, -1);
bindMonthButton(nextButton, 1);
zoneSelect.addEventListener('change', () => loadMonth());
document.getElementById('reload-slots').addEventListener('click', () => loadMonth());
document.getElementById('days').addEventListener('change', () => showTimes());
picker.addEventListener('change', () => renderPickerError(''));
picker.addEventListener('submit', (event) => {
  if (getSelection().startAt) return;
  event.preventDefault();
  renderPickerError('Please pick a time first.');
  picker.querySelector('[name=startAt]')?.focus();
});

selectInitialTimeZone();
loadMonth(getLocalMonth(firstSlotAt, zoneSelect.value));
