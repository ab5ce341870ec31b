.heading {
  white-space: pre-line;
  text-wrap: balance;
}
.heading em {
  color: var(--accent);
  font: inherit;
}
.eyebrow + .heading {
  margin-top: 12px;
}
.heading-small {
  font-size: clamp(22px, 2.4vw, 28px);
  line-height: 1.25;
}
.heading-medium {
  font-size: clamp(28px, 3.4vw, 40px);
  line-height: 1.16;
}
.heading-large {
  font-size: clamp(36px, 4.6vw, 56px);
  line-height: 1.08;
}
.heading-huge {
  font-size: clamp(min(46px, 12vw), 5.8vw, 74px);
  line-height: 1.03;
}
