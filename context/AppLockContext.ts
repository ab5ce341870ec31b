import { createRequiredContext } from './createRequiredContext';

export interface AppLockSetting {
  isEnabled: boolean;
  /** Applies the change only after the user authenticates. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

export const [AppLockContext, useAppLockSetting] =
  createRequiredContext<AppLockSetting>('AppLockContext');
