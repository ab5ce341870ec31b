import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/common/AddButton';
import { Card } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { SheetRows } from '@/components/common/SheetRows';
import { useSegmentChoices } from '@/components/filter/useSegmentChoices';
import { Field } from '@/components/form/Field';
import { summarizeRuleSet } from '@/components/segments/ruleSummary';
import { useRuleFields } from '@/components/segments/useRuleFields';
import { useColors } from '@/context/ThemeContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldBinding } from '@/hooks/useForm';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listSegmentsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import type { CampaignChannel } from './campaignValues';
import { type AudienceChoice, useAudience } from './useAudience';

interface AudienceFieldProps extends FieldBinding<AudienceChoice> {
  channel: CampaignChannel;
}

export function AudienceField({
  channel,
  value,
  onChange,
  ...field
}: AudienceFieldProps): ReactNode {
  const { t } = useTranslation('campaigns', { keyPrefix: 'audience' });
  const { segmentId, isForAllContacts } = value;
  const colors = useColors();
  const { getDefinition } = useRuleFields();
  const sheet = useDisclosure();
  const segments = usePagedQuery(listSegmentsOptions(), { enabled: sheet.isOpen });
  const segment = useSegmentChoices().find(({ id }) => id === segmentId);
  const { description } = useAudience({ channel, segmentId, isForAllContacts });

  function selectSegment(selectedId: string | null): void {
    onChange({ segmentId: selectedId, isForAllContacts: selectedId === null });
    sheet.onClose();
  }

  return (
    <Field {...field} label={t('title')} isLabelHidden className="mt-1">
      <Card style={field.error ? { borderColor: colors.red } : undefined}>
        <Row
          title={isForAllContacts ? t('all') : (segment?.name ?? t('title'))}
          subtitle={description}
          leading={<IconTile icon="people" tone="blue" />}
          onPress={sheet.onOpen}
        />
      </Card>
      <Sheet {...sheet} title={t('title')}>
        <Card>
          <ChoiceRow
            title={t('all')}
            subtitle={t('allHint')}
            isSelected={isForAllContacts}
            onPress={() => selectSegment(null)}
          />
        </Card>
        <SheetRows
          query={segments}
          subject={t('subject')}
          renderRow={({ id, name, match, rules }) => (
            <ChoiceRow
              key={id}
              title={name}
              subtitle={summarizeRuleSet({ match, rules }, getDefinition)}
              isSelected={id === segmentId}
              onPress={() => selectSegment(id)}
            />
          )}
        />
        <AddButton
          label={t('newSegment')}
          onPress={() => {
            sheet.onClose();
            router.push('/segment/new');
          }}
        />
      </Sheet>
    </Field>
  );
}
