import { useQuery, useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Header';
import { IconTile } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { QueryContent } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/common/Screen';
import { Footnote, Section } from '@/components/common/Section';
import { useWorkspace } from '@/context/WorkspaceContext';
import {
  getLatestExportOptions,
  startExportMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';

import { ExportStatusCard } from './ExportStatusCard';

const POLL_INTERVAL_MS = 1000;
const CONTENTS = [
  { name: 'contacts', icon: 'people', tone: 'blue' },
  { name: 'bookings', icon: 'calendar', tone: 'violet' },
  { name: 'marketing', icon: 'rocket', tone: 'amber' },
  { name: 'media', icon: 'images', tone: 'pink' },
] as const;

export function ExportScreen(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'export' });
  const query = useQuery({
    ...getLatestExportOptions(),
    refetchInterval: ({ state }) => state.data?.export?.status === 'building' && POLL_INTERVAL_MS,
  });
  const start = useMutation(startExportMutation());
  return (
    <Screen>
      <StackHeader title={t('title')} subtitle={useWorkspace().name} />
      <QueryContent query={query} subject={t('subject')}>
        {({ export: latestExport }) => (
          <>
            <ScreenScroll>
              {latestExport ? (
                <ExportStatusCard workspaceExport={latestExport} />
              ) : (
                <Notice
                  tone="blue"
                  icon="archive-outline"
                  title={t('introTitle')}
                  message={t('intro')}
                />
              )}
              <Section title={t('contentsTitle')}>
                <RowGroup>
                  {CONTENTS.map(({ name, icon, tone }) => (
                    <Row
                      key={name}
                      title={t(`contents.${name}.title`)}
                      subtitle={t(`contents.${name}.subtitle`)}
                      leading={<IconTile icon={icon} tone={tone} />}
                    />
                  ))}
                </RowGroup>
                <Footnote>{t('privacy')}</Footnote>
              </Section>
            </ScreenScroll>
            {latestExport?.status !== 'building' && (
              <ScreenFooter>
                <Button
                  label={t(latestExport ? 'restart' : 'start')}
                  variant={latestExport?.status === 'ready' ? 'secondary' : 'primary'}
                  isLoading={start.isPending}
                  onPress={() => start.mutate({})}
                />
              </ScreenFooter>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
