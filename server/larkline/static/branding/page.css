*,
*::before,
*::after {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
body {
  max-width: 560px;
  margin: 0 auto;
  padding: 20px 20px 48px;
  background: var(--page);
  color: var(--text);
  font:
    450 16px/1.5 var(--body-font),
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}
body.wide {
  max-width: 1000px;
}
h1,
h2,
h3,
p {
  margin: 0;
}
h1 {
  font:
    600 32px/1.15 var(--heading-font),
    system-ui,
    sans-serif;
  letter-spacing: -0.01em;
}
h2 {
  font-size: 17px;
  font-weight: 650;
}
a {
  color: var(--accent-text);
  font-weight: 600;
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}
.muted {
  color: var(--muted-text);
}
.small {
  font-size: 14px;
}
.multiline {
  white-space: pre-line;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.icon {
  flex: none;
  width: 1.15em;
  height: 1.15em;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.8;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 16px;
  font-weight: 650;
}
body:not(.wide):has(.notice) .brand {
  justify-content: center;
}
.brand-logo {
  max-width: 140px;
  height: 36px;
  border-radius: 8px;
  object-fit: contain;
}
.brand-initial {
  display: grid;
  flex: none;
  width: 36px;
  height: 36px;
  place-items: center;
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
  font-family: var(--heading-font), sans-serif;
}
.card {
  padding: 18px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: #fff;
}
.button {
  display: inline-flex;
  width: 100%;
  min-height: 50px;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 10px 22px;
  border: 1px solid transparent;
  border-radius: 14px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 650;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.96);
}
.button:active {
  transform: scale(0.985);
}
.button:disabled {
  opacity: 0.5;
  cursor: default;
}
.button.secondary {
  border-color: var(--border);
  background: #fff;
  color: var(--text);
}
.button.danger {
  background: #b91c1c;
  color: #fff;
}
.field {
  display: grid;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
  text-align: left;
}
.field-label {
  padding: 0;
  font-size: 14px;
  font-weight: 600;
}
.field-error {
  color: #b91c1c;
  font-size: 14px;
}
.field-error:empty {
  display: none;
}
.input {
  width: 100%;
  min-height: 48px;
  padding: 11px 14px;
  border: 1px solid color-mix(in srgb, var(--muted-text) 45%, white);
  border-radius: 12px;
  background: #fff;
}
.input:focus-visible {
  outline-offset: -1px;
}
.input[aria-invalid='true'] {
  outline-color: #b91c1c;
  border-color: #b91c1c;
}
.option {
  display: flex;
  min-height: 44px;
  align-items: center;
  gap: 12px;
  cursor: pointer;
}
.option input {
  flex: none;
  width: 22px;
  height: 22px;
  margin: 0;
  accent-color: var(--accent-text);
}
.banner {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--accent-text);
  font-size: 15px;
  font-weight: 550;
  text-align: left;
}
.banner.error {
  background: #fdecec;
  color: #b91c1c;
}
.notice {
  display: grid;
  max-width: 420px;
  justify-items: center;
  gap: 14px;
  margin: 10vh auto 0;
  text-align: center;
  text-wrap: balance;
}
.notice form {
  width: 100%;
}
.notice-icon {
  display: grid;
  width: 76px;
  height: 76px;
  place-items: center;
  border-radius: 50%;
  background: var(--tint);
  color: var(--accent-text);
  font-size: 30px;
}
@media (min-width: 720px) {
  body {
    padding-top: 56px;
  }
  h1 {
    font-size: 38px;
  }
  .brand {
    margin-bottom: 28px;
  }
}
