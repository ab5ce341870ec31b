.booking {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 18px;
  color: inherit;
  text-decoration: none;
}
.booking-summary {
  display: flex;
  align-items: center;
  gap: 12px;
  line-height: 1.35;
}
.booking-summary .marker {
  font-size: 22px;
}
.booking-summary b {
  display: block;
  font-weight: 650;
}
.calendar {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: 6px;
  color: var(--muted);
  font-size: 14px;
  text-align: center;
}
.calendar small {
  font-size: 12px;
}
.calendar span {
  display: grid;
  width: 100%;
  aspect-ratio: 1;
  place-items: center;
  border-radius: min(var(--card-radius) * 3, 50%);
}
.calendar .available {
  background: var(--soft);
  color: var(--text);
  font-weight: 650;
}
.calendar .available:hover,
.calendar :nth-child(1 of .available) {
  background: var(--accent);
  color: var(--on-accent);
}
