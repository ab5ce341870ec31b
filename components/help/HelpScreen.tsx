import { useQuery } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Header';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { RetryNotice } from '@/components/common/RetryNotice';
import { Row } from '@/components/common/Row';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { Skeleton, SkeletonRows } from '@/components/common/Skeleton';
import { getHelpLinksOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { GettingStartedGuide } from './GettingStartedGuide';

const LINKS = [
  { name: 'liveChatUrl', icon: 'chatbubbles', tone: 'green' },
  { name: 'trainingUrl', icon: 'school', tone: 'violet' },
] as const;

export function HelpScreen(): ReactNode {
  const { t } = useTranslation('help');
  const query = useQuery(getHelpLinksOptions());
  return (
    <Screen>
      <StackHeader title={t('title')} subtitle={t('subtitle')} />
      <ScreenScroll>
        {query.isPending && (
          <Skeleton>
            <SkeletonRows rowCount={LINKS.length} />
          </Skeleton>
        )}
        {query.isLoadingError && <RetryNotice message={t('linksFailed')} onRetry={query.refetch} />}
        {LINKS.map(({ name, icon, tone }) => {
          const url = query.data?.[name];
          return url ? (
            <Card key={name}>
              <Row
                title={t(`${name}.title`)}
                subtitle={t(`${name}.subtitle`)}
                leading={<IconTile icon={icon} tone={tone} />}
                trailing={<Icon name="open-outline" size={18} color="muted" />}
                onPress={() => void openBrowserAsync(url)}
              />
            </Card>
          ) : null;
        })}
        <GettingStartedGuide />
      </ScreenScroll>
    </Screen>
  );
}
