.picker {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}
.month {
  padding: 4px 12px 12px;
}
.month-header,
.times-header {
  display: flex;
  align-items: center;
}
.picker h2 {
  flex: 1;
  font-size: 15px;
}
.month-header h2 {
  padding-left: 8px;
}
.month-header button {
  display: grid;
  width: 44px;
  height: 44px;
  place-items: center;
  border: 0;
  border-radius: 50%;
  background: none;
  font-size: 13px;
  cursor: pointer;
}
.month-header button[aria-disabled='true'] {
  opacity: 0.35;
  cursor: default;
}
.weekdays,
.days {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  text-align: center;
}
.weekdays {
  padding-bottom: 4px;
  color: var(--muted-text);
  font-size: 12px;
  font-weight: 600;
}
.days {
  min-height: 220px;
}
.slots {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(88px, 1fr));
  gap: 8px;
}
.times .button {
  margin-top: 12px;
}
/* A transparent native control covers the element that is drawn for it. */
.choice,
.time-zone {
  position: relative;
}
.choice input,
.time-zone select {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  font-size: 16px;
  cursor: pointer;
}
.choice span {
  display: grid;
  place-items: center;
  font-size: 15px;
  font-weight: 650;
  text-align: center;
}
.choice :focus-visible + span,
.time-zone:has(:focus-visible) {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}
.days .choice {
  display: grid;
  height: 44px;
  place-items: center;
}
.days span {
  width: min(41px, 96%);
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--tint);
  color: var(--accent-text);
}
.days :checked + span {
  background: var(--accent);
  color: var(--on-accent);
}
.days input:disabled {
  cursor: default;
}
.days :disabled + span {
  background: none;
  color: color-mix(in srgb, var(--muted-text) 68%, white);
  font-weight: 450;
}
.slots span {
  min-height: 48px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: #fff;
}
.slots :hover + span {
  border-color: var(--accent-text);
}
.slots :checked + span {
  border: 2px solid var(--accent-text);
  background: var(--tint);
  color: var(--accent-text);
}
.time-zone {
  display: flex;
  min-height: 44px;
  align-items: center;
  gap: 4px;
  color: var(--muted-text);
  font-size: 13px;
  font-weight: 500;
}
.action-bar {
  display: grid;
  gap: 8px;
}
.action-bar .text-button {
  margin-block: -8px;
}
/* Seven 44-pixel days fit a small phone only without the gutter. */
@media (max-width: 373px) {
  .month {
    margin-inline: -20px;
    padding-inline: 6px;
    border-inline: 0;
    border-radius: 0;
  }
  .month-header h2 {
    padding-left: 14px;
  }
}
@media (max-width: 999px) {
  html {
    scroll-padding-bottom: 190px;
  }
  .picker {
    padding-bottom: 90px;
  }
  .picker:has(.error:not(:empty)) {
    padding-bottom: 170px;
  }
  .action-bar {
    position: fixed;
    inset: auto 0 0;
    padding: 12px max(16px, 50vw - 260px) max(14px, env(safe-area-inset-bottom));
    border-top: 1px solid var(--border);
    background: #fff;
  }
}
@media (min-width: 1000px) {
  .picker {
    grid-template-columns: 340px minmax(0, 1fr);
    gap: 20px 24px;
    padding: 16px 24px 20px 16px;
    border: 1px solid var(--border);
    border-radius: 18px;
    background: #fff;
  }
  .month {
    grid-row: span 2;
    padding: 0 16px 0 0;
    border-width: 0 1px 0 0;
    border-radius: 0;
  }
  .days .choice {
    height: 52px;
  }
  .action-bar {
    align-self: end;
  }
}
