.block-heading {
  container-type: inline-size;
}
.heading {
  font-size: var(--size);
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
  --size: clamp(22px, 2.4vw, 28px);
  line-height: 1.25;
}
.heading-medium {
  --size: clamp(28px, 3.4vw, 40px);
  line-height: 1.16;
}
.heading-large {
  --size: clamp(36px, 4.6vw, 56px);
  line-height: 1.08;
}
.heading-huge {
  --size: clamp(min(46px, 12vw), 5.8vw, 74px);
  line-height: 1.03;
}
/* The longest word fits on a line. A character is about 0.56 of the font size wide. */
@supports (width: 1cqi) {
  .heading {
    font-size: min(var(--size), 100cqi / (var(--max-word-length) * 0.56));
  }
}
