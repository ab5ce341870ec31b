import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { type CallKind, describeCall, getCallKind } from '@/components/conversation/messageText';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { MessageResponse } from '@/services/api/generated';
import { formatTime } from '@/utils/dates';
import { joinDetails } from '@/utils/details';
import type { Tone } from '@/utils/theme';

import { VoicemailPlayer } from './VoicemailPlayer';

const CALL_STYLES: Record<CallKind, { icon: IconName; tone: Tone }> = {
  voicemail: { icon: 'recording', tone: 'violet' },
  missed: { icon: 'call', tone: 'red' },
  incoming: { icon: 'call', tone: 'green' },
  outgoing: { icon: 'call', tone: 'green' },
  unanswered: { icon: 'call', tone: 'slate' },
};

export function CallCard({ call }: { call: MessageResponse }): ReactNode {
  const { timeZone } = useWorkspace();
  const [voicemail] = call.attachments;
  return (
    <Card>
      <Row
        title={describeCall(call)}
        subtitle={joinDetails([call.authorName, formatTime(call.sentAt, timeZone), call.body])}
        leading={<IconTile {...CALL_STYLES[getCallKind(call)]} />}
      />
      {voicemail && (
        <View className="px-3.5 pb-3.5">
          <VoicemailPlayer
            key={voicemail.id}
            url={voicemail.url}
            durationSec={call.durationSec ?? 0}
          />
        </View>
      )}
    </Card>
  );
}
