import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { RowGroup } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Header';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { QueryContent } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { Footnote, Section } from '@/components/common/Section';
import type { BookingMessageKind } from '@/services/api/generated';
import { listBookingMessagesOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { Tone } from '@/utils/theme';

import { isSameText } from './messageText';
import { OwnerAlertsSection } from './OwnerAlertsSection';

const TILE_BY_KIND: Record<BookingMessageKind, { icon: IconName; tone: Tone }> = {
  confirmation: { icon: 'checkmark-circle-outline', tone: 'green' },
  reminder: { icon: 'alarm-outline', tone: 'sky' },
  reminder_text: { icon: 'chatbubble-outline', tone: 'amber' },
  reschedule: { icon: 'swap-horizontal-outline', tone: 'violet' },
  cancellation: { icon: 'close-circle-outline', tone: 'red' },
  payment_request: { icon: 'card-outline', tone: 'blue' },
};

export function BookingMessagesScreen(): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'messages' });
  const query = useQuery(listBookingMessagesOptions());
  return (
    <Screen>
      <StackHeader title={t('title')} subtitle={t('subtitle')} />
      <QueryContent query={query} subject={t('subject')}>
        {({ items }) => (
          <ScreenScroll>
            <Section title={t('section')}>
              <RowGroup>
                {items.map(({ kind, text, defaultText }) => (
                  <Row
                    key={kind}
                    title={t(`kinds.${kind}.title`)}
                    subtitle={t(`kinds.${kind}.subtitle`)}
                    leading={<IconTile {...TILE_BY_KIND[kind]} />}
                    badge={
                      !isSameText(text, defaultText) && <Badge label={t('edited')} tone="blue" />
                    }
                    onPress={() => router.push(`/settings/reminders/${kind}`)}
                  />
                ))}
              </RowGroup>
              <Footnote>{t('timing')}</Footnote>
            </Section>
            <OwnerAlertsSection />
          </ScreenScroll>
        )}
      </QueryContent>
    </Screen>
  );
}
