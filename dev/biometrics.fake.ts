import type { Biometrics } from '@/services/device/biometrics';

export class FakeBiometrics implements Biometrics {
  isEnrolled = true;
  recognizesUser = true;

  async isAvailable(): Promise<boolean> {
    return this.isEnrolled;
  }

  async authenticateUser(): Promise<boolean> {
    return this.isEnrolled && this.recognizesUser;
  }
}
