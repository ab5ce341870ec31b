.button-outline {
  background: none;
  color: var(--accent);
}
.button-row {
  max-width: var(--panel-width);
  min-height: 60px;
  justify-content: space-between;
  gap: 12px;
  padding-inline: 20px;
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  background: var(--card);
  color: var(--text);
  text-align: left;
}
.button-row small {
  display: block;
  color: var(--muted);
  font-size: 14px;
  font-weight: 450;
}
.button-row .icon {
  color: var(--accent);
}
@media (min-width: 600px) {
  .button-solid,
  .button-outline {
    width: auto;
    min-width: 260px;
  }
}
