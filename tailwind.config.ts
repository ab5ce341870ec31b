import type { Config } from 'tailwindcss';

import { COLOR_NAMES, getColorVariable, RADII } from './utils/theme';

export default {
  content: ['./App.tsx', './{app,components,context}/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no type declarations
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(COLOR_NAMES.map((name) => [name, `var(${getColorVariable(name)})`])),
    },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
} satisfies Config;
