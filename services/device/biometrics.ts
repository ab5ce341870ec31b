export interface Biometrics {
  /** Resolves to whether the device has a face, fingerprint or passcode enrolled. */
  isAvailable(): Promise<boolean>;
  /** Resolves to false when the user cancels or is not recognized. */
  authenticateUser(promptMessage: string): Promise<boolean>;
}
