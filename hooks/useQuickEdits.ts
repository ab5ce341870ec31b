import { useTranslation } from 'react-i18next';

import type { ContactResponse, Stage } from '@/services/api/generated';
import { playImpactHaptic } from '@/services/haptics';
import { showToast } from '@/services/toast';
import { formatDay } from '@/utils/dates';
import { diffTagNames } from '@/utils/tags';

import { useContactEdits } from './useContactEdits';

interface QuickEdits {
  setStage: (contact: ContactResponse, stage: Stage) => void;
  setFollowUp: (contact: ContactResponse, day: string | null) => void;
  setTags: (contact: ContactResponse, names: string[]) => void;
}

/** The contact edits that are saved without a form. useContactEdits reports a refusal. */
export function useQuickEdits(): QuickEdits {
  const { t } = useTranslation(['contacts', 'common']);
  const { updateContact, changeTags } = useContactEdits();

  function saveWithUndo<Name extends 'stage' | 'followUpOn'>(
    contact: ContactResponse,
    name: Name,
    value: ContactResponse[Name],
    message: string,
  ): void {
    if (value === contact[name]) return;
    playImpactHaptic();
    void updateContact(contact, { [name]: value });
    showToast({
      message,
      action: {
        label: t('common:actions.undo'),
        onPress: () => void updateContact({ ...contact, [name]: value }, { [name]: contact[name] }),
      },
    });
  }

  return {
    setStage: (contact, stage) => {
      const message = t('moved', { name: contact.displayName, stage: t(`stages.${stage}`) });
      saveWithUndo(contact, 'stage', stage, message);
    },
    setFollowUp: (contact, day) => {
      const message = day
        ? t('followUp.upcoming', { date: formatDay(day) })
        : t('followUp.cleared');
      saveWithUndo(contact, 'followUpOn', day, message);
    },
    setTags: (contact, names) => {
      const { add, remove } = diffTagNames(contact.tags, names);
      if (add.length + remove.length > 0) void changeTags(contact, { add, remove });
    },
  };
}
