export const detailsForm = document.getElementById('details');

const ANSWER_PREFIX = 'answers.';
const errorTexts = JSON.parse(detailsForm.dataset.errorTexts);
const controls = [...detailsForm.querySelectorAll('[name]')];

export function getErrorText(code) {
  return errorTexts[code] ?? errorTexts.unknown;
}

/** Returns the form's part of the booking request. */
export function readDetails() {
  const formData = new FormData(detailsForm);
  const details = { answers: {} };
  for (const control of controls) {
    const value = control.type === 'checkbox' ? control.checked : formData.get(control.name);
    for (const path of listRequestPaths(control)) {
      if (path.startsWith(ANSWER_PREFIX)) details.answers[path.slice(ANSWER_PREFIX.length)] = value;
      else details[path] = value;
    }
  }
  return details;
}

/** Shows the errors that the browser can detect, and returns whether there are none. */
export function validateDetails() {
  return !showFieldErrors(findErrorCode);
}

/** Shows the `fields` of an error response, and returns whether any belongs to a control. */
export function showServerErrors(codeByPath = {}) {
  return showFieldErrors((control) =>
    listRequestPaths(control)
      .map((path) => codeByPath[path])
      .find(Boolean),
  );
}

function listRequestPaths({ name, dataset: { answerKeys } }) {
  const keys = answerKeys ? answerKeys.split(' ') : [];
  return [name, ...keys.map((key) => ANSWER_PREFIX + key)];
}

function findErrorCode({ type, validity }) {
  if (validity.typeMismatch) return 'invalid_email';
  if (!validity.valueMissing) return undefined;
  if (type === 'checkbox') return 'check_required';
  return ['radio', 'select-one'].includes(type) ? 'invalid_choice' : 'required';
}

function showFieldErrors(getErrorCode) {
  for (const control of controls) showFieldError(control, getErrorCode(control));
  const firstInvalid = detailsForm.querySelector('[aria-invalid=true]');
  firstInvalid?.focus();
  return firstInvalid !== null;
}

function showFieldError(control, code) {
  const message = document.getElementById(control.getAttribute('aria-describedby'));
  if (!message) return;
  message.textContent = code ? (errorTexts[code] ?? errorTexts.invalid_answer) : '';
  // The buttons of a radio group share one name.
  for (const input of document.getElementsByName(control.name)) input.ariaInvalid = Boolean(code);
}

detailsForm.addEventListener('input', ({ target }) => {
  if (target.validity.valid) showFieldError(target);
});
detailsForm.addEventListener('change', ({ target }) => {
  if (!target.validity.valid) showFieldError(target, findErrorCode(target));
});
