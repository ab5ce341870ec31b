import { cleanupAsync, screen } from '@testing-library/react-native';
import { Profiler, type ReactElement } from 'react';
import { configure, measureRenders } from 'reassure';

import { UPDATE_SCENARIOS } from '@/jest/updateScenarios';

const ROW_COUNTS = [5, 50];
const UPDATE_COUNT = 5;
const RUN_COUNT = 3;

const results: object[] = [];

jest.setTimeout(600_000);
afterAll(() => console.table(results));

function getMedian(values: number[]) {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

describe.each(UPDATE_SCENARIOS)('$name', ({ name, element, mountScreen }) => {
  it.each(ROW_COUNTS)('with %i rows', async (rowCount) => {
    const updates: { commitCount: number; durationMs: number }[] = [];
    let commitDurations: number[] = [];
    let applyUpdate: () => Promise<void>;

    async function renderElement(measuredElement: ReactElement) {
      applyUpdate = await mountScreen(measuredElement, rowCount);
      return screen;
    }

    async function applyUpdates() {
      for (let index = 0; index < UPDATE_COUNT; index++) {
        commitDurations = [];
        await applyUpdate();
        const durationMs = commitDurations.reduce((sum, duration) => sum + duration, 0);
        updates.push({ commitCount: commitDurations.length, durationMs });
      }
    }

    configure({ testingLibrary: { render: renderElement, cleanup: cleanupAsync } });
    await measureRenders(
      // Reassure's totals include the mount. This Profiler separates the updates from it.
      <Profiler id="updates" onRender={(_id, _phase, duration) => commitDurations.push(duration)}>
        {element}
      </Profiler>,
      { runs: RUN_COUNT, scenario: applyUpdates },
    );

    results.push({
      name,
      rowCount,
      commitsPerUpdate: getMedian(updates.map(({ commitCount }) => commitCount)),
      msPerUpdate: getMedian(updates.map(({ durationMs }) => durationMs))?.toFixed(1),
    });
  });
});
