/** Reports unhandled errors by itself. No method throws. */
export interface CrashReporter {
  setUserId(userId: string | null): void;
  /** Reports an error that an error boundary kept from the global handler. */
  recordError(error: Error): void;
}
