import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/common/ActionSheet';
import { IconButton } from '@/components/common/IconButton';
import { useSignOut } from '@/components/settings/useSignOut';
import { useDisclosure } from '@/hooks/useDisclosure';

/** The account actions of the screens outside a workspace, which have no Settings. */
export function AccountMenuButton(): ReactNode {
  const { t } = useTranslation(['settings', 'auth', 'account']);
  const menu = useDisclosure();
  const { requestSignOut, signOutSheet } = useSignOut();
  return (
    <>
      <IconButton
        icon="person-outline"
        label={t('sections.account')}
        variant="outlined"
        onPress={menu.onOpen}
      />
      <ActionSheet
        {...menu}
        title={t('sections.account')}
        actions={[
          {
            label: t('auth:signOut'),
            icon: 'log-out-outline',
            tone: 'slate',
            onPress: requestSignOut,
          },
          {
            label: t('account:deleteAccount.title'),
            icon: 'person-remove-outline',
            tone: 'red',
            onPress: () => router.push('/workspaces/delete-account'),
          },
        ]}
      />
      {signOutSheet}
    </>
  );
}
