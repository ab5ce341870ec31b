[tabindex='-1']:focus {
  outline: none;
}
.banner:empty {
  display: none;
}
.footnote {
  text-align: center;
}
.summary {
  display: grid;
  gap: 8px;
  align-content: start;
  margin-bottom: 14px;
}
.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 14px;
  margin: 0;
  padding: 0;
  color: var(--muted-text);
  font-size: 14px;
  font-weight: 500;
  list-style: none;
}
.facts li {
  display: flex;
  align-items: center;
  gap: 5px;
}
.offer-link {
  display: grid;
  gap: 6px;
  font-weight: inherit;
  text-decoration: none;
}
.offer-link:hover {
  border-color: var(--accent-text);
}
.offer-link h3 .icon {
  color: var(--accent-text);
  font-size: 16px;
}
.offer-link h3 {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  color: var(--text);
  font:
    600 20px/1.25 var(--heading-font),
    sans-serif;
}
.text-button {
  display: inline-grid;
  min-height: 44px;
  align-items: center;
  padding: 0 4px;
  border: 0;
  background: none;
  color: var(--accent-text);
  font-weight: 650;
  text-decoration: underline;
  cursor: pointer;
}
.chosen-time {
  padding-block: 8px;
}
.chosen-time p {
  flex: 1;
}
.field-pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  align-items: start;
  gap: 16px;
}
.status {
  gap: 10px;
  margin: 8px auto 4px;
}
.status h1 {
  font-size: clamp(28px, 7vw, 34px);
}
.appointment {
  display: grid;
  gap: 8px;
}
.appointment p {
  display: flex;
  gap: 10px;
}
.appointment .cancelled {
  color: var(--muted-text);
  text-decoration: line-through;
}
.appointment .icon {
  margin-top: 3px;
  color: var(--accent-text);
}
.button-group {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.button-group > :not(.button) {
  grid-column: 1 / -1;
}
.button-group h2 {
  font-size: 15px;
}
.button-group .button {
  padding-inline: 12px;
  font-size: 15px;
  white-space: nowrap;
}
@media (max-width: 359px) {
  .chosen-time .icon {
    display: none;
  }
}
@media (min-width: 1000px) {
  body.booking {
    max-width: 1080px;
  }
  .booking main {
    display: grid;
    grid-template-columns: 300px minmax(0, 1fr);
    gap: 40px;
  }
  .summary {
    gap: 14px;
  }
  .summary .small {
    font-size: 16px;
  }
}
