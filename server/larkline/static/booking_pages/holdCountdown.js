const countdown = document.getElementById('hold-countdown');
// The server sends a duration because the client's clock can be wrong.
const expiresAt = Date.now() + Number(countdown.dataset.remainingSeconds) * 1000;
const timer = setInterval(updateCountdown, 1000);

function formatRemainingTime(seconds) {
  const minutes = Math.floor(seconds / 60);
  if (minutes >= 60) return `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
  return `${minutes}:${String(seconds % 60).padStart(2, '0')}`;
}

function updateCountdown() {
  const remainingSeconds = Math.max(Math.ceil((expiresAt - Date.now()) / 1000), 0);
  countdown.textContent = formatRemainingTime(remainingSeconds);
  if (remainingSeconds > 0) return;
  clearInterval(timer);
  location.reload();
}

updateCountdown();
