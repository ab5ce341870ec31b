* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  --section-padding: 44px;
  --panel-width: 500px;
  --heading-weight: 600;
  --heading-tracking: -0.015em;
  display: flex;
  min-height: 100vh;
  flex-direction: column;
  font:
    450 16px/1.55 var(--body-font),
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}
.font-inter {
  --heading-weight: 800;
  --heading-tracking: -0.022em;
}
.font-space-grotesk {
  --heading-weight: 700;
  --heading-tracking: -0.022em;
}
.font-nunito {
  --heading-weight: 800;
}
.font-lora {
  --heading-weight: 500;
}
[class*='surface-'] {
  background: var(--background);
  color: var(--text);
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  overflow-x: clip;
}
section {
  --section-top: var(--section-padding);
  padding: var(--section-top) 20px var(--section-padding);
}
section:last-child {
  flex: 1;
}
.row {
  display: flex;
  max-width: 1080px;
  flex-wrap: wrap;
  column-gap: 20px;
  margin: 0 auto;
}
.block {
  display: flex;
  width: 100%;
  min-width: 0;
  flex-direction: column;
  margin-top: var(--space);
  padding-inline: max(0px, 50% - 360px);
  scroll-margin-top: 24px;
}
.row:first-child > .block:first-child {
  margin-top: 0;
}
.space-compact {
  --space: 10px;
}
.space-normal {
  --space: 20px;
}
.space-roomy {
  --space: 44px;
}
.align-left {
  align-items: flex-start;
}
.align-center {
  align-items: center;
  text-align: center;
}
.align-right {
  align-items: flex-end;
  text-align: right;
}
.display {
  font-family: var(--heading-font), system-ui, sans-serif;
  font-variant-numeric: lining-nums;
  font-weight: var(--heading-weight);
  letter-spacing: var(--heading-tracking);
}
em {
  font-style: normal;
  font-weight: 700;
}
.color-accent {
  color: var(--accent);
}
.color-muted,
.muted {
  color: var(--muted);
}
.eyebrow {
  color: var(--accent);
  font-size: 0.78em;
  font-weight: 700;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}
.detail {
  color: var(--muted);
  font-size: 0.94em;
  text-wrap: pretty;
  white-space: pre-line;
}
.note {
  margin-top: 10px;
  color: var(--muted);
  font-size: 13.5px;
  text-wrap: balance;
}
.icon {
  flex: none;
  width: 1.15em;
  height: 1.15em;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}
.marker {
  display: grid;
  flex: none;
  width: 2em;
  height: 2em;
  place-items: center;
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 0.75em;
  font-weight: 650;
}
.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  background: var(--card);
}
@media (prefers-reduced-motion: no-preference) {
  html {
    scroll-behavior: smooth;
  }
}
@media (max-width: 899px) {
  section:first-child {
    --section-top: 24px;
  }
}
@media (min-width: 900px) {
  body {
    --section-padding: 88px;
    font-size: 18px;
  }
  .space-compact {
    --space: 14px;
  }
  .space-normal {
    --space: 28px;
  }
  .space-roomy {
    --space: 64px;
  }
  .card {
    padding: 32px;
  }
  /* The two flexible tracks center the main column beside a taller side block. */
  .split {
    display: grid;
    grid-template: 1fr repeat(var(--block-count), auto) 1fr / 1fr 1fr;
    column-gap: 72px;
  }
  .split::before {
    content: '';
  }
  .split:not(:first-child),
  .split + .row {
    margin-top: 40px;
  }
  .split > .block {
    padding-inline: 0;
  }
  .split > :not(.column-main) {
    grid-row: 1 / -1;
    align-self: center;
    margin-top: 0;
  }
  .split > :nth-child(1 of .column-main) {
    margin-top: 0;
  }
  .split > .column-left {
    grid-column: 1;
  }
  .split > .column-right {
    grid-column: 2;
  }
  /* Adjacent testimonials, and adjacent images, share a line. */
  .row:not(.split)
    > :is(
      .block-testimonial:has(+ .block-testimonial),
      .block-testimonial + .block-testimonial,
      .block-image:has(+ .block-image),
      .block-image + .block-image
    ):not(:has(.shape-banner)) {
    flex: 1 1 300px;
    margin-top: 28px;
    padding-inline: 0;
  }
}
