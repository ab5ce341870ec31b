import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { nativeBiometrics } from '../nativeBiometrics';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it.each([
  ['NONE', false],
  ['SECRET', true],
] as const)('reports level %s as available=%s', async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);

  expect(await nativeBiometrics.isAvailable()).toBe(expected);
});

it('resolves to false when the user cancels', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await nativeBiometrics.authenticateUser('Confirm')).toBe(false);
});
