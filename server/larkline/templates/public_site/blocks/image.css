.picture {
  position: relative;
  width: 100%;
  overflow: hidden;
}

.picture:not(:has(img)) {
  background: var(--soft);
}
.picture img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.ratio-panorama {
  aspect-ratio: 8 / 3;
}
.ratio-wide {
  aspect-ratio: 2;
}
.ratio-landscape {
  aspect-ratio: 3 / 2;
}
.ratio-square {
  aspect-ratio: 1;
}
.ratio-portrait {
  aspect-ratio: 4 / 5;
}
.ratio-square,
.ratio-portrait,
.shape-circle {
  max-width: 480px;
}
.picture-small {
  width: 7em;
}
.picture-medium {
  width: 62%;
  max-width: 380px;
}
.shape-rounded {
  border-radius: var(--card-radius);
}
.shape-arch {
  border-radius: 999px 999px 0 0;
}
.shape-circle {
  aspect-ratio: 1;
  border-radius: 50%;
}
.shape-banner {
  width: 100vw;
  max-width: none;
  max-height: 440px;
  align-self: center;
}
.row:first-child > :first-child > .shape-banner {
  margin-top: calc(-1 * var(--section-top));
}
.row:last-child > :last-child > .shape-banner {
  margin-bottom: calc(-1 * var(--section-padding));
}
@media (min-width: 900px) {
  .row:not(.split) > .block:has(> .shape-banner) + .block {
    margin-top: 64px;
  }

  .row.split > .block > .shape-banner {
    width: 100%;
    margin-block: 0;
    border-radius: var(--card-radius);
  }
  .split > :not(.column-main) > :is(.ratio-panorama, .ratio-wide) {
    aspect-ratio: 1;
  }
  .split > :not(.column-main) > .picture-medium {
    width: 100%;
    align-self: center;
  }
}
