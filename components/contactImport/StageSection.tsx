import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { StageSheet } from '@/components/contacts/StageSheet';
import { SelectButton } from '@/components/form/SelectButton';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldBinding } from '@/hooks/useForm';
import type { ImportStageValue, Stage } from '@/services/api/generated';

import { MappingRow } from './MappingRow';

interface StageSectionProps extends FieldBinding<Record<string, Stage>> {
  stageValues: ImportStageValue[];
}

export function StageSection({
  stageValues,
  value: chosenStages,
  onChange,
}: StageSectionProps): ReactNode {
  const { t } = useTranslation('imports');
  if (stageValues.length === 0) return null;
  return (
    <Section title={t('stages.title')}>
      <RowGroup>
        {stageValues.map(({ value, rowCount, stage: proposedStage }) => (
          <StageRow
            key={value}
            value={value}
            rowCount={rowCount}
            stage={chosenStages[value] ?? proposedStage}
            onChange={(stage) => onChange({ ...chosenStages, [value]: stage })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function StageRow({
  value,
  rowCount,
  stage,
  onChange,
}: ImportStageValue & { onChange: (stage: Stage) => void }): ReactNode {
  const { t } = useTranslation(['imports', 'contacts']);
  const sheet = useDisclosure();
  const label = t('columns.importAs', { header: value });
  return (
    <MappingRow title={value} caption={t('rowCount', { count: rowCount })}>
      <SelectButton label={label} text={t(`contacts:stages.${stage}`)} onPress={sheet.onOpen} />
      <StageSheet {...sheet} title={label} currentStage={stage} onSelect={onChange} />
    </MappingRow>
  );
}
