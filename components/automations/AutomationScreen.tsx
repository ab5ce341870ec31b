import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { UnderlineTabs } from '@/components/common/UnderlineTabs';

import { AutomationLoader } from './AutomationLoader';
import { AutomationMenu } from './AutomationMenu';
import { EnabledSwitch } from './EnabledSwitch';
import { FlowEditor } from './FlowEditor';
import { RunLog } from './RunLog';

const TABS = ['steps', 'runs'] as const;

export function AutomationScreen(): ReactNode {
  const { t } = useTranslation('automations');
  const [tab, setTab] = useState<(typeof TABS)[number]>('steps');
  return (
    <AutomationLoader>
      {(automation) => (
        <Screen>
          <StackHeader
            title={automation.name}
            subtitle={t('builder.status', {
              state: t(automation.enabled ? 'on' : 'off'),
              count: automation.runCounts.started,
              activeCount: automation.runCounts.active,
            })}
            actions={<EnabledSwitch automation={automation} />}
          />
          <View>
            <UnderlineTabs
              tabs={TABS.map((value) => ({ value, label: t(`builder.tabs.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
            <View className="absolute right-3">
              <AutomationMenu automation={automation} />
            </View>
          </View>
          {tab === 'steps' ? (
            <FlowEditor automation={automation} />
          ) : (
            <RunLog automation={automation} />
          )}
        </Screen>
      )}
    </AutomationLoader>
  );
}
