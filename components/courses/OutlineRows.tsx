import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import type { IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { DragHandle } from '@/components/common/SortableList';
import { describeLesson } from '@/components/portal/lessonText';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { LessonFormat, LessonSummary, ModuleOutline } from '@/services/api/generated';
import type { Tone } from '@/utils/theme';

const FORMAT_STYLES: Record<LessonFormat, { icon: IconName; tone: Tone }> = {
  video: { icon: 'play', tone: 'violet' },
  reading: { icon: 'book', tone: 'sky' },
  pdf: { icon: 'document-text', tone: 'amber' },
  file: { icon: 'document-text', tone: 'amber' },
};

interface ModuleHeadingProps {
  courseModule: ModuleOutline;
  number: number;
  onAddLesson: () => void;
  onOpenMenu: () => void;
}

export function ModuleHeading({
  courseModule: { title, lessons },
  number,
  onAddLesson,
  onOpenMenu,
}: ModuleHeadingProps): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'outline' });
  return (
    <View className="gap-2">
      <View className="flex-row items-center pl-0.5">
        <AppText variant="section" role="heading" numberOfLines={2} className="mr-2 flex-1">
          {number}. {title}
        </AppText>
        <Chip
          label={t('lesson')}
          aria-label={t('addLesson', { title })}
          icon="add"
          variant="tinted"
          onPress={onAddLesson}
        />
        <IconButton icon="ellipsis-horizontal" label={t('menu', { title })} onPress={onOpenMenu} />
      </View>
      {lessons.length === 0 && (
        <Card className="border-dashed p-3.5">
          <AppText variant="secondary" color="muted">
            {t('emptyModule')}
          </AppText>
        </Card>
      )}
    </View>
  );
}

interface LessonCardProps {
  lesson: LessonSummary;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function LessonCard({ lesson, onPress, onOpenMenu }: LessonCardProps): ReactNode {
  const { t } = useTranslation('courses');
  const isNarrow = useIsNarrowScreen();
  const { title, format, isPublished } = lesson;
  const tile = isPublished ? FORMAT_STYLES[format] : ({ icon: 'eye-off', tone: 'slate' } as const);
  return (
    <Card>
      <Row
        title={title}
        subtitle={
          isPublished ? describeLesson(lesson) : `${t('draft')} · ${describeLesson(lesson)}`
        }
        leading={!isNarrow && <IconTile {...tile} size={36} />}
        onPress={onPress}
        action={
          <View className="-mr-2 flex-row">
            <IconButton
              icon="ellipsis-horizontal"
              label={t('outline.menu', { title })}
              color="muted"
              onPress={onOpenMenu}
            />
            <DragHandle label={t('outline.dragHandle', { title })} />
          </View>
        }
      />
    </Card>
  );
}
