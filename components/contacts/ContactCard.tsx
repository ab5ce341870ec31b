import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { LocalContact } from '@/services/offline/localContacts';
import { formatContactSubtitle } from '@/utils/contactAddresses';
import { STAGE_TONES } from '@/utils/stages';

import { StatusLine } from './StatusLine';

// Two tags are shown if their names fit the card together, and otherwise one.
const MAX_TAG_PAIR_LENGTH = 22;

interface ContactCardProps {
  contact: LocalContact;
  /** Undefined unless the list is selecting contacts. */
  isSelected: boolean | undefined;
  onPress: () => void;
  onLongPress: () => void;
}

export function ContactCard({
  contact,
  isSelected,
  onPress,
  onLongPress,
}: ContactCardProps): ReactNode {
  const { t } = useTranslation(['segments', 'contacts']);
  const { country } = useWorkspace();
  const isNarrow = useIsNarrowScreen();
  const isSelectable = isSelected !== undefined;
  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      className={`flex-row gap-3 rounded-card border bg-card p-3 ${isSelected ? 'border-blue' : 'border-border'}`}
    >
      {isSelectable && (
        <View className="-mr-1 h-[42px] justify-center">
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'blue' : 'muted'}
          />
        </View>
      )}
      {!(isSelectable && isNarrow) && <Avatar name={contact.displayName} />}
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText variant="row" numberOfLines={1} className="flex-1">
            {contact.displayName}
          </AppText>
          <Badge label={t(`contacts:stages.${contact.stage}`)} tone={STAGE_TONES[contact.stage]} />
        </View>
        {contact.isPending ? (
          <StatusLine icon="time-outline" text={t('list.pending')} color="amber" />
        ) : (
          <AppText variant="secondary" numberOfLines={1}>
            {formatContactSubtitle(contact, country)}
          </AppText>
        )}
        {contact.tags.length > 0 && <TagBadges tags={contact.tags} />}
      </View>
    </Touchable>
  );
}

function TagBadges({ tags }: { tags: string[] }): ReactNode {
  const shownCount = tags.slice(0, 2).join('').length <= MAX_TAG_PAIR_LENGTH ? 2 : 1;
  const hiddenCount = tags.length - shownCount;
  return (
    <View className="mt-1.5 flex-row gap-1">
      {tags.slice(0, shownCount).map((tag) => (
        <View key={tag} className="shrink">
          <Badge label={tag} />
        </View>
      ))}
      {hiddenCount > 0 && <Badge label={`+${hiddenCount}`} />}
    </View>
  );
}
