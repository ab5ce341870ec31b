import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { AppSwitch } from '@/components/form/SwitchRow';
import { useDisclosure } from '@/hooks/useDisclosure';
import { showToast } from '@/services/toast';

import type { AutomationProps } from './AutomationLoader';
import { useAutomationUpdate } from './useAutomationUpdate';

/** Turning off an automation that has active runs asks whether to stop them too. */
export function EnabledSwitch({ automation }: AutomationProps): ReactNode {
  const { t } = useTranslation('automations', { keyPrefix: 'switch' });
  const update = useAutomationUpdate(automation.id);
  const confirmation = useDisclosure();
  const [stopRuns, setStopRuns] = useState(false);
  const activeCount = automation.runCounts.active;

  function saveEnabled(enabled: boolean): void {
    update.mutate(
      { enabled, stopRuns: confirmation.isOpen && stopRuns },
      {
        onSuccess: () => {
          confirmation.onClose();
          showToast({ message: t(enabled ? 'turnedOn' : 'turnedOff') });
        },
      },
    );
  }

  return (
    <>
      <AppSwitch
        label={t('label')}
        value={automation.enabled}
        isDisabled={update.isPending}
        onChange={(enabled) =>
          !enabled && activeCount > 0 ? confirmation.onOpen() : saveEnabled(enabled)
        }
      />
      <ConfirmSheet
        {...confirmation}
        icon="pause"
        tone="amber"
        title={t('title')}
        message={t('message', { count: activeCount })}
        confirmLabel={t('confirm')}
        isLoading={update.isPending}
        onConfirm={() => saveEnabled(false)}
      >
        <RowGroup>
          <ChoiceRow
            title={t('finishRuns')}
            subtitle={t('finishRunsHint')}
            isSelected={!stopRuns}
            onPress={() => setStopRuns(false)}
          />
          <ChoiceRow
            title={t('stopRuns')}
            subtitle={t('stopRunsHint')}
            isSelected={stopRuns}
            onPress={() => setStopRuns(true)}
          />
        </RowGroup>
      </ConfirmSheet>
    </>
  );
}
