import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Button, ButtonRow } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import type { ContactResponse, ContactUpdate } from '@/services/api/generated';
import { getContactOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { buildUpdateEdit } from '@/services/offline/contactEdits';
import type { LoggedEdit } from '@/services/offline/editLog';

import { useEditDescriptions } from './useEditDescriptions';
import { useResubmission } from './useResubmission';

// The two values stack if one needs more than half of the row.
const VALUE_CLASS_NAME = 'min-w-[48%] max-w-full grow rounded-input p-3';

interface ConflictCardProps {
  entry: LoggedEdit;
  changes: ContactUpdate;
  serverContact: ContactResponse;
}

export function ConflictCard({ entry, changes, serverContact }: ConflictCardProps): ReactNode {
  const { t } = useTranslation('sync');
  const { describeFields } = useEditDescriptions();
  const { resubmitEdits, isResubmitting, discardEntries } = useResubmission([entry]);
  // The contact may have changed again since the conflict.
  const savedContact =
    useQuery(getContactOptions({ path: { contact_id: serverContact.id } })).data ?? serverContact;
  const savedFields = describeFields(savedContact);
  return (
    <Card>
      <Row
        title={savedContact.displayName}
        subtitle={t('conflict.message')}
        leading={<Avatar name={savedContact.displayName} />}
      />
      <View className="gap-3 px-3.5 pb-3.5">
        {describeFields(changes).map(({ key, label, text }) => (
          <View key={key} className="gap-1.5">
            <AppText variant="label" color="secondary">
              {label}
            </AppText>
            <View className="flex-row flex-wrap gap-2">
              <View className={`${VALUE_CLASS_NAME} bg-input`}>
                <AppText variant="caption">{t('conflict.saved')}</AppText>
                <AppText variant="row">
                  {savedFields.find((field) => field.key === key)?.text || t('blank')}
                </AppText>
              </View>
              <View className={`${VALUE_CLASS_NAME} bg-blue-tint`}>
                <AppText variant="caption" color="blue">
                  {t('conflict.yours')}
                </AppText>
                <AppText variant="row">{text || t('blank')}</AppText>
              </View>
            </View>
          </View>
        ))}
        <ButtonRow>
          <Button label={t('conflict.keep')} variant="secondary" onPress={discardEntries} />
          <Button
            label={t('conflict.apply')}
            isLoading={isResubmitting}
            onPress={() => resubmitEdits([buildUpdateEdit(savedContact, changes)])}
          />
        </ButtonRow>
      </View>
    </Card>
  );
}
