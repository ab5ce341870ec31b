// Loads the page again only once the order has another state, which its title names. A timed
// refresh would keep interrupting a screen reader.
const POLL_INTERVAL_MS = 5000;

async function reloadIfChanged() {
  const response = await fetch(location.pathname).catch(() => null);
  if (!response?.ok) return;
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  if (page.title !== document.title) location.replace(location.pathname);
}

setInterval(reloadIfChanged, POLL_INTERVAL_MS);
