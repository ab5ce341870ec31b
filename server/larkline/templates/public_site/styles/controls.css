:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
summary::-webkit-details-marker {
  display: none;
}
.button {
  display: flex;
  width: 100%;
  min-height: 3.3em;
  align-items: center;
  justify-content: center;
  padding: 10px 28px;
  border: 2px solid var(--accent);
  border-radius: var(--button-radius);
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 650;
  line-height: 1.35;
  text-align: center;
  text-decoration: none;
  text-wrap: balance;
  cursor: pointer;
  transition:
    translate 0.15s,
    box-shadow 0.15s;
}
.button:hover {
  box-shadow: 0 8px 20px -8px #0006;
  translate: 0 -1px;
}
.button:active {
  translate: 0 1px;
}
.panel {
  width: 100%;
  max-width: var(--panel-width);
}
.panel.card {
  box-shadow: 0 24px 48px -32px #0005;
}
.panel.card:not(.confirmation) {
  text-align: left;
}
.panel-title {
  font-size: 1.35em;
  line-height: 1.25;
  text-wrap: balance;
}
.panel .note {
  text-align: center;
}
.fields {
  display: grid;
  gap: 14px;
  text-align: left;
}
.fields:not(:first-child) {
  margin-top: 16px;
}
.field {
  display: grid;
  min-width: 0;
  gap: 6px;
  padding: 0;
  border: 0;
}
.field-label {
  padding: 0;
  font-size: 14px;
  font-weight: 600;
}
.field-error {
  padding: 6px 10px;
  border-radius: 8px;
  background: #fdecec;
  color: #b91c1c;
  font-size: 14px;
}
.field-error:empty {
  display: none;
}
.input {
  width: 100%;
  min-height: 50px;
  padding: 11px 14px;
  border: 1px solid color-mix(in srgb, var(--muted) 50%, var(--card));
  border-radius: min(var(--button-radius), 14px);
  background: var(--card);
  color: var(--text);
  font: inherit;
}
.input[aria-invalid] {
  border: 2px solid #e5484d;
}
.honeypot {
  position: absolute;
  left: -9999px;
}
