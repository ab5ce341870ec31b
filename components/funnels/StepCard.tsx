import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { DragHandle } from '@/components/common/SortableList';
import { Touchable } from '@/components/common/Touchable';
import { useWorkspace } from '@/context/WorkspaceContext';
import { usePageDraft } from '@/hooks/usePageDrafts';
import type { FunnelFigures, FunnelStep } from '@/services/api/generated';
import { formatMinorAmount } from '@/utils/money';
import { formatCount } from '@/utils/numbers';

import { FunnelStatusBadge } from './FunnelStatusBadge';
import { formatConversionRate } from './funnelText';
import { PageMiniature } from './PageMiniature';
import { StepMenu, type StepMenuProps } from './StepMenu';

export function StepCard({
  figures,
  ...menuProps
}: StepMenuProps & { figures: FunnelFigures | undefined }): ReactNode {
  const { t } = useTranslation('funnels');
  const { step, stepCount } = menuProps;
  const title = step.title || t('untitledPage');
  return (
    <Card>
      <View className="flex-row items-center pr-1">
        <Touchable
          aria-label={t('steps.edit', { title })}
          onPress={() => router.push(`/page/${step.id}`)}
          className="flex-1 flex-row items-center gap-3 py-3 pl-3.5"
        >
          <PageMiniature themeId={step.themeId} />
          <View className="flex-1 items-start gap-1">
            <AppText variant="caption">{t('steps.position', { position: step.order + 1 })}</AppText>
            <AppText variant="row" numberOfLines={2}>
              {title}
            </AppText>
            <StepBadge step={step} />
          </View>
        </Touchable>
        <View>
          <StepMenu {...menuProps} />
          {stepCount > 1 && <DragHandle label={t('steps.drag', { title })} />}
        </View>
      </View>
      {figures && step.publishedAt && stepCount > 1 ? <StepFigures figures={figures} /> : null}
    </Card>
  );
}

function StepBadge({ step }: { step: FunnelStep }): ReactNode {
  const { t } = useTranslation('funnels');
  const draft = usePageDraft(step.id);
  if (draft)
    return (
      <Badge
        label={t(draft.status === 'conflict' ? 'steps.conflict' : 'saveState.offline')}
        tone="amber"
      />
    );
  if (!step.publishedUrl) return <FunnelStatusBadge status="draft" />;
  return step.hasUnpublishedChanges ? (
    <Badge label={t('saveState.changed')} tone="amber" />
  ) : (
    <FunnelStatusBadge status="published" />
  );
}

function StepFigures({ figures }: { figures: FunnelFigures }): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'figures' });
  const workspace = useWorkspace();
  const columns = [
    [t('visits'), formatCount(figures.visitCount)],
    [t('leads'), formatCount(figures.leadCount)],
    [t('rate'), formatConversionRate(figures)],
    [t('booked'), formatCount(figures.bookingCount)],
    [t('earned'), formatMinorAmount(figures.revenueMinor, workspace)],
  ];
  return (
    <View className="mx-3.5 flex-row flex-wrap justify-between gap-x-2 gap-y-2 border-t border-border py-2.5">
      {columns.map(([label, value]) => (
        <View key={label} accessible className="min-w-9">
          <AppText variant="row">{value}</AppText>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}
