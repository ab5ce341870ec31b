import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Header';
import { Notice } from '@/components/common/Notice';
import { QueryContent } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { ContactPickerSheet } from '@/components/contacts/ContactPickerSheet';
import { useContact } from '@/hooks/useContact';
import { useDisclosure } from '@/hooks/useDisclosure';
import { type SimulatedMessage, simulateAutomation } from '@/services/api/generated';

import { RunEntryRow } from './RunEntryRow';

export function TestRunScreen(): ReactNode {
  const { t } = useTranslation('automations', { keyPrefix: 'test' });
  const { id, contactId } = useLocalSearchParams<{ id: string; contactId: string }>();
  const contactName = useContact(contactId).data?.displayName ?? '';
  const picker = useDisclosure();
  // The key has no topic tags: a test run publishes invalidations, which would start it again.
  const query = useQuery({
    queryKey: [{ _id: 'simulateAutomation', id, contactId }],
    queryFn: async () =>
      (await simulateAutomation({ path: { automation_id: id }, body: { contactId } })).data,
    gcTime: 0,
  });

  return (
    <Screen>
      <StackHeader title={t('title')} subtitle={t('subtitle')} />
      <QueryContent query={query} subject={t('subject')}>
        {({ entries }) => (
          <ScreenScroll>
            <Card>
              <Row
                title={contactName}
                subtitle={t('assumption')}
                leading={<Avatar name={contactName} />}
                action={
                  <Button
                    label={t('change')}
                    variant="tinted"
                    size="small"
                    onPress={picker.onOpen}
                  />
                }
              />
            </Card>
            <Card className="px-3.5 pt-2">
              {entries.map((entry, index) => (
                <RunEntryRow key={index} entry={entry} isLast={index === entries.length - 1}>
                  {entry.message && <RenderedMessage {...entry.message} />}
                </RunEntryRow>
              ))}
            </Card>
            <Notice tone="blue" icon="information-circle-outline" message={t('caveat')} />
          </ScreenScroll>
        )}
      </QueryContent>
      <ContactPickerSheet
        {...picker}
        title={t('chooseContact')}
        onSelect={(contact) => router.setParams({ contactId: contact.id })}
      />
    </Screen>
  );
}

function RenderedMessage({ subject, body }: SimulatedMessage): ReactNode {
  return (
    <View className="gap-1 rounded-input bg-input p-3">
      {subject ? <AppText variant="label">{subject}</AppText> : null}
      <AppText variant="secondary">{body}</AppText>
    </View>
  );
}
