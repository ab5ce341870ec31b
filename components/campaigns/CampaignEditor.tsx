import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeDeliveryError } from '@/components/channels/deliveryErrors';
import { Button } from '@/components/common/Button';
import { StackHeader } from '@/components/common/Header';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';
import { FormScroll } from '@/components/form/FormScroll';
import { NameForm } from '@/components/form/NameForm';
import { EmailEditor } from '@/components/messageEditor/EmailEditor';
import { TextMessageEditor } from '@/components/messageEditor/TextMessageEditor';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldBinding } from '@/hooks/useForm';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useNow } from '@/hooks/useNow';
import { getErrorMessage } from '@/services/api/errors';
import { showToast } from '@/services/toast';
import { joinDetails } from '@/utils/details';

import { AudienceField } from './AudienceField';
import { CampaignMenu } from './CampaignMenu';
import { type CampaignProps, type DraftValues, findDraftErrors } from './campaignValues';
import { SendTimeSection } from './SendTimeSection';
import { TestMessageSheet } from './TestMessageSheet';
import { useCampaignDraft } from './useCampaignDraft';

export function CampaignEditor({ campaign }: CampaignProps): ReactNode {
  const { t } = useTranslation('campaigns');
  const { id, channel, startErrorCode } = campaign;
  const { values, baseVersion, saveStatus, updateValues, saveNow } = useCampaignDraft(campaign);
  const errors = findDraftErrors(values, channel, useNow());
  const [rejectedReview, setRejectedReview] = useState<{ fieldName: string }>();
  const isNarrow = useIsNarrowScreen();
  const testSheet = useDisclosure();
  const renameSheet = useDisclosure();

  function bindField<Name extends keyof DraftValues>(name: Name): FieldBinding<DraftValues[Name]> {
    return {
      value: values[name],
      onChange: (value) => updateValues({ [name]: value }),
      error: rejectedReview && errors[name],
      scrollRequest: rejectedReview?.fieldName === name ? rejectedReview : undefined,
    };
  }

  function runAfterSave(action: () => void): void {
    saveNow().then(action, (error) =>
      showToast({ message: getErrorMessage(error), isError: true }),
    );
  }

  function openReview(): void {
    const [fieldName] = Object.keys(errors);
    if (fieldName) setRejectedReview({ fieldName });
    else runAfterSave(() => router.navigate(`/campaigns/${id}/review`));
  }

  function openPreview(): void {
    runAfterSave(() => router.navigate(`/campaigns/${id}/preview`));
  }

  return (
    <Screen>
      <StackHeader
        title={values.name}
        subtitle={joinDetails([
          !isNarrow && t(`kind.${channel}`),
          t(`editor.saveStatus.${saveStatus}`),
        ])}
        actions={
          <CampaignMenu
            campaign={{ ...campaign, ...values }}
            extraActions={[
              { label: t('preview.title'), icon: 'eye-outline', tone: 'sky', onPress: openPreview },
              {
                label: t('name.rename'),
                icon: 'create-outline',
                tone: 'violet',
                onPress: renameSheet.onOpen,
              },
            ]}
          />
        }
      />
      <FormScroll
        footer={
          <Button
            label={t(values.scheduledAt ? 'editor.reviewAndSchedule' : 'editor.reviewAndSend')}
            onPress={openReview}
          />
        }
      >
        {startErrorCode && (
          <Notice
            tone="red"
            icon="alert-circle-outline"
            title={t('editor.notStarted')}
            message={describeDeliveryError(startErrorCode)}
          />
        )}
        <AudienceField
          {...bindField('segmentId')}
          channel={channel}
          value={values}
          onChange={updateValues}
        />
        <Section
          title={t('editor.message')}
          action={{ label: t('test.title'), onPress: () => runAfterSave(testSheet.onOpen) }}
        >
          {channel === 'email' ? (
            <EmailEditor
              key={baseVersion}
              subject={bindField('subject')}
              body={bindField('body')}
            />
          ) : (
            <TextMessageEditor body={bindField('body')} />
          )}
        </Section>
        <SendTimeSection {...bindField('scheduledAt')} />
      </FormScroll>
      <TestMessageSheet {...testSheet} campaign={campaign} />
      <Sheet {...renameSheet} title={t('name.rename')}>
        <NameForm
          label={t('name.label')}
          initialName={values.name}
          onSubmit={(name) => {
            updateValues({ name });
            renameSheet.onClose();
          }}
        />
      </Sheet>
    </Screen>
  );
}
