.divider {
  width: 100%;
  height: 1px;
  margin-block: 8px;
  border: 0;
}
.divider-line {
  background: var(--border);
}
.divider-bar {
  width: 56px;
  height: 4px;
  background: var(--accent);
}
.divider-dots {
  width: 48px;
  height: 8px;
  background: radial-gradient(circle, var(--accent) 3px, transparent 3.5px) 0 0 / 16px 8px;
}
