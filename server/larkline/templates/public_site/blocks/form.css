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
.confirmation {
  display: grid;
  justify-items: center;
  gap: 16px;
  text-align: center;
}
.confirmation .marker {
  font-size: 26px;
}
