import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MessageChannel } from '@/components/channels/channelStyles';
import { MAX_BODY_LENGTHS } from '@/components/channels/messageLimits';
import { AppText } from '@/components/common/AppText';
import { AppTextInput } from '@/components/common/AppTextInput';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMessageDraft } from '@/hooks/useMessageDraft';
import type { ConversationDetail } from '@/services/api/generated';
import { sendMessageMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';

import { BookingLinkPicker } from './BookingLinkPicker';
import { SavedReplyPicker } from './SavedReplyPicker';
import { SmsCounter } from './SmsCounter';

const MAX_INPUT_HEIGHT = 132;

interface ComposerProps {
  conversation: ConversationDetail;
  channel: MessageChannel;
}

export function Composer({ conversation, channel }: ComposerProps): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'composer' });
  const isOnline = useIsOnline();
  const { draft, updateDraft } = useMessageDraft(conversation.id);
  const send = useMutation({
    ...sendMessageMutation(),
    onSuccess: (_message, { body: sent }) => {
      // Text typed while the request was pending stays in the composer.
      const remainder = draft.body.startsWith(sent.body)
        ? draft.body.slice(sent.body.length)
        : draft.body;
      updateDraft({ subject: '', body: remainder.trimStart() });
    },
  });

  function appendText(text: string): void {
    updateDraft({ body: /\S$/.test(draft.body) ? `${draft.body} ${text}` : draft.body + text });
  }

  return (
    <>
      {!isOnline && <Notice tone="amber" icon="cloud-offline-outline" message={t('offline')} />}
      <View className="rounded-card bg-input">
        {channel === 'email' && (
          <View className="mx-3.5 flex-row items-center gap-2 border-b border-border">
            <AppText variant="label" color="muted">
              {t('subject')}
            </AppText>
            <AppTextInput
              aria-label={t('subject')}
              placeholder={conversation.replySubject ?? undefined}
              value={draft.subject}
              onChangeText={(subject) => updateDraft({ subject })}
              maxLength={MAX_SHORT_TEXT_LENGTH}
              style={{ minHeight: 44 }}
            />
          </View>
        )}
        <View className="flex-row">
          <AppTextInput
            multiline
            aria-label={t('message')}
            placeholder={t(`placeholder.${channel}`)}
            value={draft.body}
            onChangeText={(body) => updateDraft({ body })}
            maxLength={MAX_BODY_LENGTHS[channel]}
            style={{
              minHeight: 44,
              maxHeight: MAX_INPUT_HEIGHT,
              paddingHorizontal: 14,
              paddingTop: 12,
              paddingBottom: 4,
              textAlignVertical: 'top',
            }}
          />
        </View>
        <View className="flex-row items-center p-1">
          <SavedReplyPicker onSelect={appendText} />
          <BookingLinkPicker onSelect={appendText} />
          <View className="flex-1 items-end px-2">
            {channel === 'sms' && draft.body !== '' && <SmsCounter text={draft.body} />}
          </View>
          <IconButton
            icon="arrow-up"
            label={t('send')}
            variant="primary"
            isDisabled={!isOnline || send.isPending || draft.body.trim() === ''}
            onPress={() => send.mutate({ path: { conversation_id: conversation.id }, body: draft })}
          />
        </View>
      </View>
    </>
  );
}
