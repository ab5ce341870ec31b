import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import type { LocalContact } from '@/services/offline/localContacts';

import { LeadSummary } from './LeadSummary';

interface LeadCardProps {
  contact: LocalContact;
  gesture: PanGesture;
  /** DraggedCard is showing the contact, and this card marks where it came from. */
  isLifted: boolean;
  onOpenMenu: () => void;
}

export function LeadCard({ contact, gesture, isLifted, onOpenMenu }: LeadCardProps): ReactNode {
  const { t } = useTranslation('segments');
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className={`rounded-card border ${isLifted ? 'border-dashed border-outline bg-input' : 'border-solid border-border bg-card'}`}
      >
        <View collapsable={false} className={isLifted ? 'opacity-0' : 'opacity-100'}>
          <Touchable disabled={isLifted} onPress={() => router.push(`/contact/${contact.id}`)}>
            <LeadSummary contact={contact} />
          </Touchable>
          <View className="absolute bottom-0 right-0">
            <IconButton
              icon="swap-horizontal"
              label={t('board.moveTo', { name: contact.displayName })}
              color="muted"
              onPress={onOpenMenu}
            />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}
