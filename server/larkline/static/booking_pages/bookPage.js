import { formatDay, formatTime, formatTimeZone } from './dates.js';
import {
  detailsForm,
  getErrorText,
  readDetails,
  showServerErrors,
  validateDetails,
} from './detailsForm.js';
import { getSelection, loadMonth, picker } from './slotPicker.js';
import { renderPickerError } from './slotPickerView.js';

const DETAILS_STEP = 'details';
const RECENT_BOOKING_KEY = `recentBooking:${location.pathname}`;

const submitButton = document.getElementById('submit-booking');
const errorBanner = document.getElementById('details-error');

/** The step is in the history state, so the browser's back button returns to the calendar. */
function showCurrentStep() {
  const { day, startAt, timeZone } = getSelection();
  const isDetailsStep = history.state === DETAILS_STEP && startAt !== undefined;
  picker.hidden = isDetailsStep;
  detailsForm.hidden = !isDetailsStep;
  if (isDetailsStep) {
    const time = `${formatTime(startAt, timeZone)} ${formatTimeZone(timeZone)}`;
    document.getElementById('chosen-time').textContent = `${formatDay(day)}\n${time}`;
  }
  scrollTo(0, 0);
  document.getElementById(isDetailsStep ? 'details-title' : 'month-title').focus();
}

async function submitBooking() {
  const { startAt, timeZone } = getSelection();
  submitButton.disabled = true;
  errorBanner.textContent = '';
  try {
    const response = await fetch(detailsForm.action, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ ...readDetails(), startAt, timeZone }),
    });
    const body = await response.json();
    if (response.ok) openAppointment(body);
    else showRefusal(body);
  } catch {
    showRefusal({ code: 'network' });
  }
}

function openAppointment({ checkoutUrl, manageUrl }) {
  location.assign(checkoutUrl ?? manageUrl);
  sessionStorage.setItem(RECENT_BOOKING_KEY, manageUrl);
}

function showRefusal({ code, fields }) {
  submitButton.disabled = false;
  if (code === 'slot_unavailable') {
    history.back();
    renderPickerError(getErrorText(code));
    loadMonth();
  } else if (!showServerErrors(fields)) {
    errorBanner.textContent = getErrorText(code);
  }
}

/** A client who comes back from the checkout needs a way to the slot that she holds. */
function showRecentBooking() {
  const manageUrl = sessionStorage.getItem(RECENT_BOOKING_KEY);
  if (manageUrl)
    Object.assign(document.getElementById('recent-booking'), { href: manageUrl, hidden: false });
}

picker.addEventListener('submit', (event) => {
  event.preventDefault();
  if (!getSelection().startAt) return;
  history.pushState(DETAILS_STEP, '');
  showCurrentStep();
});
detailsForm.addEventListener('submit', (event) => {
  event.preventDefault();
  if (validateDetails()) submitBooking();
});
document.getElementById('change-time').addEventListener('click', () => history.back());
// Leaving an invalid field shows its error, which would move the button away during the click.
submitButton.addEventListener('mousedown', (event) => event.preventDefault());
addEventListener('popstate', showCurrentStep);
addEventListener('pageshow', () => {
  submitButton.disabled = false;
  showRecentBooking();
});
// A reload starts at the calendar, whichever step its history entry was for.
history.replaceState(null, '');
