.features {
  display: grid;
  width: 100%;
  gap: 14px;
  padding: 0;
  list-style: none;
  text-align: left;
}
.features li {
  position: relative;
  display: flex;
  gap: 12px;
}
.features div {
  flex: 1;
  min-width: 0;
  text-wrap: pretty;
}
.features b:not(.display) {
  font-weight: 600;
}
.features .icon {
  stroke-width: 3;
}
.align-center .features-checks {
  width: auto;
}
.features-pills {
  max-width: var(--panel-width);
  gap: 8px;
}
.features-pills li {
  padding: 14px 16px;
  border-radius: var(--card-radius);
  background: var(--card);
}
.features-cards {
  gap: 10px;
}
.features-cards li {
  padding: 1.15em;
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  background: var(--card);
}
.features-numbered,
.features-rows,
.features-timeline {
  gap: 0;
}
.features-numbered li,
.features-rows li {
  padding: 1em 0;
  border-top: 1px solid var(--border);
}
.number {
  min-width: 1.5em;
  color: var(--accent);
  font-size: 1.6em;
  line-height: 1;
}
.features-rows div {
  display: grid;
  grid-template-columns: minmax(6em, 1fr) 2fr;
  gap: 16px;
  align-items: baseline;
}
.features-rows b {
  color: var(--accent);
}
.features-rows b:only-child {
  grid-column: span 2;
}
.features-timeline li {
  gap: 16px;
}
.features-timeline li:not(:last-child) {
  padding-bottom: 1.5em;
  background: linear-gradient(var(--border), var(--border)) 15px 0 / 2px 100% no-repeat;
}
.features-timeline .marker {
  font-size: 16px;
}
.features-timeline div {
  padding-top: 2px;
}
.features-stats {
  grid-template-columns: repeat(var(--columns), 1fr);
  gap: 20px 12px;
  text-align: inherit;
}
.features-stats b {
  color: var(--accent);
  font-size: clamp(28px, 4vw, 52px);
  line-height: 1.15;
}
.features-stats .detail {
  font-size: 0.875em;
  line-height: 1.35;
}
@media (min-width: 900px) {
  .row:not(.split) .features-cards {
    grid-template-columns: repeat(var(--columns), 1fr);
    gap: 18px;
  }
  .row:not(.split) .features-cards li {
    flex-direction: column;
    padding: 1.4em;
  }
  .row:not(.split) .features-cards .marker {
    font-size: 18px;
  }
  .row:not(.split) .features-stats {
    grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  }
  .block.align-center:has(.features-cards) {
    padding-inline: 0;
  }
}
