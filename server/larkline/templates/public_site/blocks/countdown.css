.countdown {
  display: grid;
  width: 100%;
  max-width: var(--panel-width);
  grid-template-columns: repeat(4, 1fr);
  gap: 10px 8px;
}
.countdown p {
  grid-column: 1 / -1;
}
.countdown div {
  color: var(--muted);
  font-size: 13px;
  text-align: center;
}
.countdown b {
  display: block;
  color: var(--text);
  font-size: clamp(28px, 3vw, 38px);
  font-variant-numeric: lining-nums tabular-nums;
  line-height: 1.15;
}
.countdown-tiles div {
  padding: 12px 0 10px;
  border-radius: min(var(--card-radius), 14px);
  background: var(--card);
}
.countdown-plain b {
  color: var(--accent);
  font-size: clamp(38px, 4vw, 52px);
}
.countdown-plain div + div {
  border-left: 1px solid var(--border);
}
