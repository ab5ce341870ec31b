import { cleanupAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { UPDATE_SCENARIOS } from '@/jest/updateScenarios';

function listTextProps() {
  return screen.UNSAFE_getAllByType(Text).map(({ props }) => props);
}

/** An element that has rendered again has a new props object. */
async function countRenderedTexts(applyUpdate: () => Promise<void>) {
  const previousProps = new Set(listTextProps());
  await applyUpdate();
  return listTextProps().filter((props) => !previousProps.has(props)).length;
}

it.each(UPDATE_SCENARIOS)('$name renders no unchanged row', async ({ element, mountScreen }) => {
  const smallListCount = await countRenderedTexts(await mountScreen(element, 2));
  await cleanupAsync();

  const largeListCount = await countRenderedTexts(await mountScreen(element, 8));

  expect(largeListCount).toBe(smallListCount);
});
