import { cleanupAsync, screen } from '@testing-library/react-native';
import { configure, measureRenders } from 'reassure';

import { UPDATE_SCENARIOS } from '@/jest/updateScenarios';

const ROW_COUNTS = [5, 50];
const UPDATE_COUNT = 10;
const RUN_COUNT = 5;

const results: object[] = [];

jest.setTimeout(600_000);
afterAll(() => console.table(results));

describe.each(UPDATE_SCENARIOS)('$name', ({ name, element, mountScreen }) => {
  it.each(ROW_COUNTS)('with %i rows', async (rowCount) => {
    let applyUpdate: () => Promise<void>;
    async function renderElement(profiledElement: typeof element) {
      applyUpdate = await mountScreen(profiledElement, rowCount);
      return screen;
    }
    async function applyUpdates() {
      for (let index = 0; index < UPDATE_COUNT; index++) await applyUpdate();
    }
    configure({
      runs: RUN_COUNT,
      testingLibrary: { render: renderElement, cleanup: cleanupAsync },
    });

    // Every measurement includes the mount, which is then subtracted.
    const mount = await measureRenders(element, { writeFile: false });
    const total = await measureRenders(element, { scenario: applyUpdates });

    results.push({
      name,
      rowCount,
      commitsPerUpdate: ((total.meanCount - mount.meanCount) / UPDATE_COUNT).toFixed(1),
      msPerUpdate: ((total.meanDuration - mount.meanDuration) / UPDATE_COUNT).toFixed(1),
    });
  });
});
