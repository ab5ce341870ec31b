.module-name {
  margin-bottom: 4px;
  color: var(--accent-text);
  font-size: 14px;
  font-weight: 650;
}
.lesson-video {
  display: grid;
  width: 100%;
  aspect-ratio: 16 / 9;
  place-content: center;
  justify-items: center;
  gap: 10px;
  border: 0;
  border-radius: 16px;
  background: #000;
}
a.lesson-video {
  background:
    radial-gradient(circle at 85% 0, rgb(255 255 255 / 12%) 34%, transparent 34.2%), var(--accent);
  color: var(--on-accent);
  text-decoration: none;
}
.play {
  display: grid;
  width: 64px;
  height: 64px;
  place-items: center;
  border-radius: 50%;
  background: var(--on-accent);
  color: var(--accent);
  font-size: 26px;
}
.play .icon {
  fill: currentColor;
}
.lesson-body {
  font-size: 17px;
  line-height: 1.6;
}
.lesson-body :is(h1, h2, h3) {
  margin-bottom: 6px;
  font:
    600 22px/1.3 var(--heading-font),
    sans-serif;
}
.lesson-body :is(ul, ol) {
  margin: 6px 0;
  padding-left: 24px;
}
.lesson-body ::marker {
  color: var(--accent-text);
  font-weight: 650;
}
.lesson-body blockquote {
  margin: 0;
  padding-left: 16px;
  border-left: 3px solid var(--accent-text);
  font-style: italic;
}
.lesson-actions {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(240px, 1fr));
  gap: 10px;
  margin-top: 8px;
  scroll-margin-top: 60vh;
}
.lesson-actions .banner {
  padding-block: 3px;
}
.lesson-actions .text-button {
  margin-left: auto;
  text-decoration: underline;
}

/* In the app's web view, the app draws the header and chooses the color scheme. */
.embedded {
  max-width: 720px;
  padding: 16px 16px 32px;
}
.embedded .brand {
  display: none;
}
.embedded h1 {
  font-size: 27px;
}
.embedded.light {
  --page: #fff;
}
.embedded.dark {
  --page: #121212;
  --text: #f1f2f4;
  --accent-text: color-mix(in srgb, var(--accent) 40%, white);
}
