import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';

/** While `isEnabled`, asks before any back button or gesture leaves the screen. */
export function DiscardGuard({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      icon="create-outline"
      title={t('form.discardTitle')}
      message={t('form.discardMessage')}
      cancelLabel={t('form.keepEditing')}
      confirmLabel={t('form.discard')}
      onConfirm={discardChanges}
    />
  );
}
