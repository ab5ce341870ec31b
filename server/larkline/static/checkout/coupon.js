// Previews the discount. The server computes the price again when the form is submitted.
const input = document.getElementById('coupon-code');

function showError(text) {
  document.getElementById('coupon-error').textContent = text ?? '';
  input.setAttribute('aria-invalid', String(Boolean(text)));
}

async function previewCoupon() {
  const url = `${input.dataset.quoteUrl}&code=${encodeURIComponent(input.value)}`;
  const response = await fetch(url).catch(() => null);
  if (!response?.ok) return showError('We couldn’t check that code. Try again in a minute.');
  const quote = await response.json();
  showError(quote.errorText);
  document.getElementById('discount-line').hidden = Boolean(quote.errorText) || !input.value.trim();
  document.getElementById('discount').textContent = `−${quote.discountText}`;
  document.getElementById('total').textContent = quote.totalText;
}

document.getElementById('apply-coupon').addEventListener('click', previewCoupon);
// Enter would otherwise submit the form before the buyer has seen the discount.
input.addEventListener('keydown', (event) => {
  if (event.key !== 'Enter' || !input.value) return;
  event.preventDefault();
  previewCoupon();
});

// An edited code no longer matches the total on screen.
const undiscountedTotal = document.getElementById('total').textContent;
input.addEventListener('input', () => {
  showError(null);
  document.getElementById('discount-line').hidden = true;
  document.getElementById('total').textContent = undiscountedTotal;
});
