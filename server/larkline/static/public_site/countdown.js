function updateCountdown(countdown) {
  const remainingSeconds = Math.ceil((Date.parse(countdown.dataset.endsAt) - Date.now()) / 1000);
  const expiredText = countdown.nextElementSibling;
  countdown.hidden = remainingSeconds <= 0;
  expiredText.hidden = remainingSeconds > 0;
  const valuesByUnit = {
    days: remainingSeconds / 86400,
    hours: (remainingSeconds / 3600) % 24,
    min: (remainingSeconds / 60) % 60,
    sec: remainingSeconds % 60,
  };
  for (const element of countdown.querySelectorAll('[data-unit]'))
    element.textContent = String(Math.floor(valuesByUnit[element.dataset.unit])).padStart(2, '0');
}

setInterval(() => document.querySelectorAll('[data-ends-at]').forEach(updateCountdown), 1000);
