// Writes subsets of the installed font packages to assets/fonts/. npm runs it after each install.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

const OUTPUT_DIRECTORY = 'assets/fonts';
// Lora and Playfair Display ship whole: their licenses reserve their names for unmodified copies.
const FONT_PATHS = [
  '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  '@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf',
  '@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf',
  '@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf',
  '@expo-google-fonts/space-grotesk/700Bold/SpaceGrotesk_700Bold.ttf',
];
// Inclusive. A phone draws any other character in its system font.
const CODE_POINT_RANGES = [
  [0x0020, 0x024f], // Basic Latin through Latin Extended-B
  [0x0300, 0x04ff], // Combining marks, Greek and Cyrillic
  [0x1e00, 0x1eff], // Latin Extended Additional, which includes Vietnamese
  [0x2000, 0x206f], // General punctuation
  [0x20a0, 0x2122], // Currency signs through the trademark sign
  [0x2190, 0x2193], // Arrows
  [0x2212, 0x2212], // The minus sign
] as const;
// The OpenType features that text shaping applies by default, and tabular numerals.
const LAYOUT_FEATURES = ['calt', 'ccmp', 'kern', 'liga', 'locl', 'mark', 'mkmk', 'rvrn', 'tnum'];
const LICENSE_NAME_IDS = [13, 14];

function getCharacters([first, last]: readonly [number, number]): string {
  const codePoints = Array.from({ length: last - first + 1 }, (_, index) => first + index);
  return String.fromCodePoint(...codePoints);
}

async function main(): Promise<void> {
  const characters = CODE_POINT_RANGES.map(getCharacters).join('');
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const fontPath of FONT_PATHS) {
    const subset = await subsetFont(readFileSync(require.resolve(fontPath)), characters, {
      keepFeatures: LAYOUT_FEATURES,
      preserveNameIds: LICENSE_NAME_IDS,
    });
    writeFileSync(path.join(OUTPUT_DIRECTORY, path.basename(fontPath)), subset);
  }
}

void main();
