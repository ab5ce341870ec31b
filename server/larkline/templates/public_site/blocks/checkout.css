.product {
  display: grid;
  gap: 6px;
  padding-bottom: 18px;
  border-bottom: 1px solid var(--border);
}
.price {
  color: var(--accent);
  font-size: min(40px, 10.3vw);
  line-height: 1.15;
}
.coupon summary {
  display: block;
  padding: 10px 0;
  color: var(--accent);
  font-size: 15px;
  font-weight: 600;
  text-decoration: underline;
  cursor: pointer;
}
.coupon:not([open]) {
  margin-block: -8px;
}
