import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundTask } from '../backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

function executeDefinedTask() {
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  return executeTask({ data: null, error: null, executionInfo: { eventId: '1', taskName } });
}

it('registers the task that it defines', async () => {
  await registerBackgroundTask(async () => {});

  const [taskName] = jest.mocked(defineTask).mock.lastCall!;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
});

it('reports a completed run to the system', async () => {
  await registerBackgroundTask(async () => {});

  expect(await executeDefinedTask()).toBe(BackgroundTaskResult.Success);
});

it('reports a failed run to the system', async () => {
  await registerBackgroundTask(() => Promise.reject(new Error('Network Error')));

  expect(await executeDefinedTask()).toBe(BackgroundTaskResult.Failed);
});
