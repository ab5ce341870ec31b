import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '@/hooks/useDisclosure';

import { ActionSheet, type SheetAction } from './ActionSheet';
import { IconButton } from './IconButton';

/** The header button that opens a screen's less common actions. */
export function MoreMenu({ title, actions }: { title: string; actions: SheetAction[] }): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('actions.more')}
        variant="outlined"
        onPress={sheet.onOpen}
      />
      <ActionSheet {...sheet} title={title} actions={actions} />
    </>
  );
}
