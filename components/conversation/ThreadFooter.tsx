import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CallActions } from '@/components/calls/CallActions';
import { ScreenFooter } from '@/components/common/Screen';
import type { ConversationDetail } from '@/services/api/generated';

import { Composer } from './Composer';
import { RestrictionNotice } from './RestrictionNotice';

export function ThreadFooter({ conversation }: { conversation: ConversationDetail }): ReactNode {
  const { channel, contact, sendRestriction } = conversation;
  if (channel === 'call') return <CallActions contact={contact} />;
  return (
    <ScreenFooter>
      <View className="flex-1 gap-2">
        {sendRestriction ? (
          <RestrictionNotice restriction={sendRestriction} channel={channel} contact={contact} />
        ) : (
          <Composer conversation={conversation} channel={channel} />
        )}
      </View>
    </ScreenFooter>
  );
}
