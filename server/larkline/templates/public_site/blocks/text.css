.text {
  white-space: pre-line;
  text-wrap: pretty;
}
.text-small {
  font-size: 0.875em;
}
.text-large {
  font-size: 1.17em;
  line-height: 1.5;
}
.align-center .text-plain {
  max-width: 620px;
}
.text-callout {
  width: 100%;
  padding: 1.15em 1.25em;
  border-left: 4px solid var(--accent);
  border-radius: 0 var(--card-radius) var(--card-radius) 0;
  background: var(--card);
}
.text-badge {
  padding: 6px 14px;
  border: 1px solid var(--border);
  border-radius: min(var(--button-radius), 20px);
  background: var(--card);
  font-weight: 600;
}
