.offer {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 20px;
}
.offer-price {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.figure {
  color: var(--accent-text);
  font:
    600 40px/1 var(--heading-font),
    sans-serif;
}
.saving {
  padding: 4px 12px;
  border-radius: 99px;
  background: var(--tint);
  color: var(--accent-text);
  font-size: 14px;
  font-weight: 650;
}
.offer-facts {
  display: grid;
  gap: 6px;
  margin: 0;
  padding: 0;
  color: var(--muted-text);
  font-size: 15px;
}
.offer-facts li {
  display: flex;
  align-items: center;
  gap: 8px;
}
.coupon-entry {
  display: grid;
  grid-template-columns: minmax(0, 1fr) max-content;
  gap: 8px;
}
.totals {
  padding-top: 14px;
  border-top: 1px solid var(--border);
}
.amount-line {
  display: flex;
  width: 100%;
  justify-content: space-between;
  gap: 16px;
  text-align: left;
}
.amount-line > :last-child {
  flex: none;
}
.footnote {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  color: var(--muted-text);
  font-size: 13px;
}
.credits {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.credit {
  display: grid;
  width: 34px;
  height: 34px;
  font-size: 14px;
  place-items: center;
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 650;
}
.credit.used {
  background: var(--tint);
  color: var(--accent-text);
}
@media (min-width: 720px) {
  .offer {
    grid-template-columns: minmax(0, 1fr) 400px;
    gap: 56px;
  }
}
