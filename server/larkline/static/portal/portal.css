.cover {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 7;
  border-radius: 14px;
  background: var(--tint);
  fill: var(--accent);
  object-fit: cover;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 28px;
}
.course-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(280px, 100%), 1fr));
  gap: 16px;
}
.course-card {
  display: grid;
  width: 100%;
  align-content: start;
  gap: 12px;
  padding: 12px 12px 18px;
  color: inherit;
  font-weight: inherit;
  text-align: left;
  text-decoration: none;
}
.course-card:hover {
  border-color: var(--accent);
}
.course-progress {
  display: grid;
  grid-template-columns: 1fr max-content;
  gap: 8px;
  font-size: 14px;
}
progress {
  grid-column: 1 / -1;
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  appearance: none;
  background: var(--border);
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  border-radius: 4px;
  background: var(--accent);
}
progress::-moz-progress-bar {
  background: var(--accent);
}
.back-link,
.text-button {
  display: inline-flex;
  min-height: 44px;
  align-items: center;
  gap: 4px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--accent-text);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.back-link {
  margin: -8px 0 6px -4px;
}
.text-button {
  padding: 0 8px;
}
.account {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 12px;
}
.account .text-button {
  padding: 0;
}
.form-links {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  font-size: 15px;
}
.code-input {
  font-size: 28px;
  font-weight: 650;
  letter-spacing: 0.3em;
  text-align: center;
}
.module {
  display: grid;
  gap: 8px;
}
.lesson-list {
  margin: 0;
  padding: 0;
  overflow: hidden;
  list-style: none;
}
.lesson-list li + li {
  border-top: 1px solid var(--border);
}
.lesson-row {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 11px 14px;
  color: inherit;
  font-weight: inherit;
  outline-offset: -2px;
  text-decoration: none;
}
a.lesson-row:hover,
.lesson-row[aria-current] {
  background: var(--tint);
}
.lesson-row > .icon {
  color: var(--muted-text);
  font-size: 14px;
}
.lesson-label {
  display: grid;
  flex: 1;
  line-height: 1.35;
}
.lesson-label strong {
  font-weight: 600;
}
.lesson-marker {
  display: grid;
  flex: none;
  width: 26px;
  height: 26px;
  place-items: center;
  border: 1.5px solid color-mix(in srgb, var(--muted-text) 60%, white);
  border-radius: 50%;
  font-size: 13px;
}
.lesson-marker.completed {
  border: 0;
  background: var(--accent);
  color: var(--on-accent);
}
.lesson-marker.completed .icon {
  stroke-width: 2.8;
}
.lesson-marker.next {
  border-color: currentColor;
  color: var(--accent-text);
}
.lesson-marker.next .icon {
  fill: currentColor;
}
.lesson-marker.tinted {
  width: 34px;
  height: 34px;
  border: 0;
  background: var(--tint);
  color: var(--accent-text);
  font-size: 15px;
}
.completion {
  margin-top: 32px;
}
@media (min-width: 860px) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 340px;
    gap: 48px;
  }
}
