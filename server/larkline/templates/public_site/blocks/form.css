.option {
  display: flex;
  min-height: 44px;
  align-items: center;
  gap: 12px;
  cursor: pointer;
}
.option input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--accent);
}
.option [type='radio'] {
  border: 1.5px solid var(--muted);
  border-radius: 50%;
  appearance: none;
}
.option [type='radio']:checked {
  border: 7px solid var(--accent);
}
.confirmation {
  display: grid;
  justify-items: center;
  gap: 16px;
  text-align: center;
}
.confirmation .marker {
  font-size: 26px;
}
