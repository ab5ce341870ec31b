import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { findErrorText } from '@/services/api/errors';
import type { CampaignProblem } from '@/services/api/generated';
import type { RoutePath } from '@/services/navigation';
import { closeScreen } from '@/services/navigation';

const SETTINGS_PATHS: Partial<Record<CampaignProblem, RoutePath>> = {
  postal_address_missing: '/settings/workspace',
  sending_number_missing: '/settings/channels',
};

/** Links to the settings that fix `problem`, or back to the editor. */
export function ProblemNotice({ problem }: { problem: CampaignProblem }): ReactNode {
  const { t } = useTranslation(['campaigns', 'common']);
  const settingsPath = SETTINGS_PATHS[problem];
  return (
    <Notice
      tone="amber"
      icon="alert-circle-outline"
      message={findErrorText(problem) ?? t('common:errors.unknown')}
      action={
        settingsPath
          ? { label: t('review.setUp'), onPress: () => router.push(settingsPath) }
          : { label: t('common:actions.edit'), onPress: closeScreen }
      }
    />
  );
}
