import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { RowGroup } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { BLOCK_TILES } from '@/components/pageEditor/blocks';
import type { FunnelResponse, PublishProblem } from '@/services/api/generated';

interface ProblemsSheetProps extends SheetControl {
  funnel: FunnelResponse;
  problems: PublishProblem[];
  onSelect: (problem: PublishProblem) => void;
}

export function ProblemsSheet({
  funnel,
  problems,
  onSelect,
  ...sheet
}: ProblemsSheetProps): ReactNode {
  const { t } = useTranslation('funnels');

  function describeLocation({ pageId, block }: PublishProblem): string {
    const step = funnel.steps.find(({ id }) => id === pageId);
    if (!step) return t('settings.domain');
    const name = block ? t(`blocks.${block.type}`) : t('publish.page');
    return funnel.steps.length > 1
      ? t('publish.location', { name, position: step.order + 1 })
      : name;
  }

  return (
    <Sheet {...sheet} title={t('publish.problemsTitle', { count: problems.length })}>
      <AppText color="secondary">{t('publish.problemsMessage')}</AppText>
      <RowGroup>
        {problems.map((problem) => (
          <Row
            key={`${problem.pageId}/${problem.field}`}
            title={describeLocation(problem)}
            subtitle={t(`problems.${problem.code}`, { hostname: funnel.domain?.hostname })}
            leading={
              <IconTile
                icon={problem.block ? BLOCK_TILES[problem.block.type].icon : 'alert-circle-outline'}
                tone="amber"
              />
            }
            onPress={() => onSelect(problem)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
