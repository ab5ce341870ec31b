import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile, SMALL_TILE_SIZE } from '@/components/common/IconTile';
import { Section } from '@/components/common/Section';
import { Touchable } from '@/components/common/Touchable';

const TOPICS = [
  { name: 'contacts', href: '/import', icon: 'people', tone: 'blue' },
  { name: 'bookings', href: '/booking-type/new', icon: 'calendar', tone: 'violet' },
  { name: 'payments', href: '/settings/payments', icon: 'card', tone: 'green' },
  { name: 'inbox', href: '/settings/channels', icon: 'chatbox-ellipses', tone: 'amber' },
  { name: 'funnels', href: '/funnels', icon: 'funnel', tone: 'blue' },
  { name: 'courses', href: '/courses', icon: 'school', tone: 'green' },
  { name: 'team', href: '/settings/users', icon: 'person-add', tone: 'slate' },
] as const;
const STEP_NAMES = ['first', 'second', 'third'] as const;

type GuideTopic = (typeof TOPICS)[number];

export function GettingStartedGuide(): ReactNode {
  const { t } = useTranslation('help', { keyPrefix: 'guide' });
  const [expandedTopic, setExpandedTopic] = useState<GuideTopic | null>(TOPICS[0]);
  return (
    <Section title={t('title')}>
      <RowGroup>
        {TOPICS.map((topic) => {
          const isExpanded = topic === expandedTopic;
          return (
            <View key={topic.name}>
              <Touchable
                aria-expanded={isExpanded}
                onPress={() => setExpandedTopic(isExpanded ? null : topic)}
                className="flex-row items-center gap-3 px-3.5 py-3"
              >
                <IconTile icon={topic.icon} tone={topic.tone} size={SMALL_TILE_SIZE} />
                <AppText variant="row" className="flex-1">
                  {t(`${topic.name}.title`)}
                </AppText>
                <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
              </Touchable>
              {isExpanded && <TopicSteps {...topic} />}
            </View>
          );
        })}
      </RowGroup>
    </Section>
  );
}

function TopicSteps({ name, href, tone }: GuideTopic): ReactNode {
  const { t } = useTranslation('help', { keyPrefix: 'guide' });
  return (
    <View className="gap-2.5 px-3.5 pb-3.5">
      {STEP_NAMES.map((stepName, index) => (
        <View key={stepName} className="flex-row gap-3">
          <AppText variant="row" color={tone} className="w-9 text-center">
            {index + 1}
          </AppText>
          <AppText color="secondary" className="flex-1">
            {t(`${name}.${stepName}`)}
          </AppText>
        </View>
      ))}
      <Button label={t(`${name}.action`)} variant="tinted" onPress={() => router.push(href)} />
    </View>
  );
}
