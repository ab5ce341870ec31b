export const HEX_COLOR_PATTERN = /^#[0-9a-f]{6}$/i;

export const BRAND_COLOR_PRESETS = [
  { name: 'teal', color: '#0F766E' },
  { name: 'terracotta', color: '#9A3F1E' },
  { name: 'berry', color: '#BE185D' },
  { name: 'plum', color: '#6B21A8' },
  { name: 'ocean', color: '#1D4ED8' },
  { name: 'gold', color: '#E0A82E' },
] as const;
