import { useTranslation } from 'react-i18next';

import { useContactEdits } from '@/hooks/useContactEdits';
import type { ContactResponse, Stage } from '@/services/api/generated';
import { playImpactHaptic } from '@/services/haptics';
import { showToast } from '@/services/toast';

/** Returns a function that moves a contact to a stage at once, and offers Undo. */
export function useLeadMove(): (contact: ContactResponse, stage: Stage) => void {
  const { t } = useTranslation(['segments', 'contacts', 'common']);
  const { updateContact } = useContactEdits();

  return (contact, stage) => {
    if (stage === contact.stage) return;
    playImpactHaptic();
    void updateContact(contact, { stage });
    showToast({
      message: t('board.moved', {
        name: contact.displayName,
        stage: t(`contacts:stages.${stage}`),
      }),
      action: {
        label: t('common:actions.undo'),
        onPress: () => void updateContact({ ...contact, stage }, { stage: contact.stage }),
      },
    });
  };
}
