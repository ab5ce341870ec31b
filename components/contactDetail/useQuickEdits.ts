import { useTranslation } from 'react-i18next';

import { useContactEdits } from '@/hooks/useContactEdits';
import type { ContactResponse, Stage } from '@/services/api/generated';
import { showToast } from '@/services/toast';
import { formatDay } from '@/utils/dates';
import { diffTagNames } from '@/utils/tags';

interface QuickEdits {
  setStage: (stage: Stage) => void;
  setFollowUp: (day: string | null) => void;
  setTags: (names: string[]) => void;
}

/** useContactEdits has already shown the error in a toast. */
function ignoreReportedError(): void {}

/** The edits that the contact screen saves at once, without a form. */
export function useQuickEdits(contact: ContactResponse): QuickEdits {
  const { t } = useTranslation(['contacts', 'common']);
  const { updateContact, changeTags } = useContactEdits();

  function saveField<Name extends 'stage' | 'followUpOn'>(
    name: Name,
    value: ContactResponse[Name],
    message: string,
  ): void {
    const action = {
      label: t('common:actions.undo'),
      onPress: () => updateContact(contact, { [name]: contact[name] }).catch(ignoreReportedError),
    };
    updateContact(contact, { [name]: value }).then(
      () => showToast({ message, action }),
      ignoreReportedError,
    );
  }

  return {
    setStage: (stage) =>
      saveField('stage', stage, t('detail.moved', { stage: t(`stages.${stage}`) })),
    setFollowUp: (day) =>
      saveField(
        'followUpOn',
        day,
        day ? t('followUp.upcoming', { date: formatDay(day) }) : t('followUp.cleared'),
      ),
    setTags: (names) => {
      const { add, remove } = diffTagNames(contact.tags, names);
      if (add.length + remove.length > 0)
        changeTags(contact, { add, remove }).catch(ignoreReportedError);
    },
  };
}
