.site-header,
.site-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 32px;
  padding: 10px max(20px, 50% - 540px);
}
.site-header {
  border-bottom: 1px solid var(--border);
}
.site-footer {
  padding-block: 28px;
  border-top: 1px solid var(--border);
}
.site-footer .note {
  margin: 0;
}
.site-name,
nav a {
  display: flex;
  min-height: 44px;
  align-items: center;
  gap: 10px;
  color: inherit;
  text-decoration: none;
}
.site-name {
  font:
    var(--heading-weight) 20px/1.2 var(--heading-font),
    sans-serif;
}
.site-name img {
  width: 36px;
  height: 36px;
  border-radius: 8px;
  object-fit: contain;
}
nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
  font-size: 15px;
  font-weight: 600;
}
nav [aria-current] {
  color: var(--accent);
  text-decoration: underline 2px;
  text-underline-offset: 8px;
}
