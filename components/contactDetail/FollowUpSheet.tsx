import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/common/ActionSheet';
import type { SheetControl } from '@/components/common/Sheet';
import { DateTimePrompt } from '@/components/form/DateTimePrompt';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useQuickEdits } from '@/hooks/useQuickEdits';
import type { ContactResponse } from '@/services/api/generated';
import { getLocalDay, shiftDay } from '@/utils/dates';

const PRESETS = [
  { name: 'tomorrow', dayCount: 1, icon: 'sunny-outline', tone: 'amber' },
  { name: 'threeDays', dayCount: 3, icon: 'alarm-outline', tone: 'pink' },
  { name: 'nextWeek', dayCount: 7, icon: 'today-outline', tone: 'green' },
  { name: 'twoWeeks', dayCount: 14, icon: 'time-outline', tone: 'sky' },
  { name: 'nextMonth', dayCount: 30, icon: 'moon-outline', tone: 'violet' },
] as const;

export function FollowUpSheet({
  contact,
  ...control
}: SheetControl & { contact: ContactResponse }): ReactNode {
  const { t } = useTranslation('contacts');
  const { timeZone } = useWorkspace();
  const { setFollowUp } = useQuickEdits();
  const datePrompt = useDisclosure();
  const presetActions = PRESETS.map(({ name, dayCount, icon, tone }): SheetAction => ({
    label: t(`followUp.${name}`),
    icon,
    tone,
    onPress: () => setFollowUp(contact, shiftDay(getLocalDay(new Date(), timeZone), dayCount)),
  }));
  return (
    <>
      <ActionSheet
        {...control}
        title={t('followUp.title')}
        actions={[
          ...presetActions,
          {
            label: t('followUp.pick'),
            icon: 'calendar-outline',
            tone: 'blue',
            onPress: datePrompt.onOpen,
          },
        ]}
      />
      <DateTimePrompt
        {...datePrompt}
        title={t('fields.followUpOn')}
        mode="date"
        value={contact.followUpOn}
        onChange={(day) => setFollowUp(contact, day)}
      />
    </>
  );
}
