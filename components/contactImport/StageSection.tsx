import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { SelectField } from '@/components/form/SelectField';
import type { FieldBinding } from '@/hooks/useForm';
import type { ImportStageValue, Stage } from '@/services/api/generated';
import { listStageOptions } from '@/utils/stages';

import { MappingRow } from './MappingRow';

interface StageSectionProps extends FieldBinding<Record<string, Stage>> {
  stageValues: ImportStageValue[];
}

export function StageSection({
  stageValues,
  value: chosenStages,
  onChange,
}: StageSectionProps): ReactNode {
  const { t } = useTranslation(['imports', 'contacts']);
  if (stageValues.length === 0) return null;
  const options = listStageOptions();
  return (
    <Section title={t('stages.title')}>
      <RowGroup>
        {stageValues.map(({ value, rowCount, stage: proposedStage }) => (
          <MappingRow key={value} title={value} caption={t('rowCount', { count: rowCount })}>
            <SelectField
              label={t('columns.importAs', { header: value })}
              isLabelHidden
              options={options}
              value={chosenStages[value] ?? proposedStage}
              onChange={(stage) => onChange({ ...chosenStages, [value]: stage })}
            />
          </MappingRow>
        ))}
      </RowGroup>
    </Section>
  );
}
