.faq {
  display: grid;
  width: 100%;
  text-align: left;
}
.faq details {
  border-top: 1px solid var(--border);
}
.faq summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 1em 0;
  font-weight: 600;
  cursor: pointer;
}
.faq .icon {
  color: var(--accent);
}
.faq [open] .icon {
  rotate: 180deg;
}
.faq p {
  margin-top: -6px;
  padding-bottom: 1.1em;
}
.faq-cards {
  gap: 8px;
}
.faq-cards details {
  padding: 0 1.1em;
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  background: var(--card);
}
