import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';

interface NoteCardProps {
  body: string;
  caption?: string;
  onEdit?: () => void;
}

export function NoteCard({ body, caption, onEdit }: NoteCardProps): ReactNode {
  const { t } = useTranslation('contacts');
  return (
    <Card className={`flex-row pl-3.5 ${onEdit ? '' : 'pr-3.5'}`}>
      <View className="flex-1 gap-1 py-3">
        <AppText selectable>{body}</AppText>
        {caption ? <AppText variant="caption">{caption}</AppText> : null}
      </View>
      {onEdit && (
        <IconButton icon="create-outline" label={t('notes.edit')} color="muted" onPress={onEdit} />
      )}
    </Card>
  );
}
