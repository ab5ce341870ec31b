import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';

import type { AutomationProps } from './AutomationLoader';
import { StepStrip } from './StepStrip';
import { TRIGGER_STYLES, summarizeFilter } from './triggerTypes';

export function AutomationCard({ automation }: AutomationProps): ReactNode {
  const { t } = useTranslation('automations');
  const { id, name, enabled, trigger, runCounts, problems } = automation;
  return (
    <Card>
      <Touchable onPress={() => router.push(`/automations/${id}`)}>
        <Row
          title={name}
          subtitle={`${t(`triggers.${trigger.type}.label`)}\n${summarizeFilter(automation)}`}
          leading={<IconTile {...TRIGGER_STYLES[trigger.type]} />}
          trailing={<Badge label={t(enabled ? 'on' : 'off')} tone={enabled ? 'green' : 'slate'} />}
        />
        <StepStrip steps={automation.steps} />
        <View className="mx-3.5 min-h-10 flex-row flex-wrap items-center gap-1.5 border-t border-border py-2">
          <AppText variant="secondary" className="grow">
            {t('counts.started', { count: runCounts.started })}
          </AppText>
          {problems.length > 0 && <Badge label={t('list.incomplete')} tone="red" />}
          {runCounts.failed > 0 && (
            <Badge label={t('counts.failed', { count: runCounts.failed })} tone="red" />
          )}
          {runCounts.active > 0 && (
            <Badge label={t('counts.waiting', { count: runCounts.active })} tone="amber" />
          )}
        </View>
      </Touchable>
    </Card>
  );
}
