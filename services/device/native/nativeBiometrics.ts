import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Biometrics } from '@/services/device/biometrics';

export const nativeBiometrics: Biometrics = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateUser: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
