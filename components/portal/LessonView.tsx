import { openBrowserAsync } from 'expo-web-browser';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { StackHeader } from '@/components/common/Header';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { useAdapters } from '@/context/AdaptersContext';
import { useAppearance } from '@/context/ThemeContext';
import type { PortalLesson } from '@/services/api/generated';

import { formatFileSize } from './lessonText';

/** A lesson as a member sees it. `children` are the buttons of the footer. */
export function LessonView({
  lesson,
  children,
}: PropsWithChildren<{ lesson: PortalLesson }>): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'portal.lesson' });
  const { course, number, file, fileUrl } = lesson;
  return (
    <Screen>
      <StackHeader
        title={course.title}
        subtitle={number ? t('position', { number, total: course.lessonCount }) : t('draft')}
        actions={lesson.isCompleted && <Badge label={t('done')} icon="checkmark" tone="green" />}
      >
        <ProgressBar label={t('progress')} fraction={course.progressPercent / 100} color="green" />
      </StackHeader>
      <LessonContent key={lesson.id} lesson={lesson} />
      {file && fileUrl !== null && (
        <View className="border-t border-border bg-card">
          <Row
            title={file.fileName}
            subtitle={t('download', { size: formatFileSize(file.byteCount) })}
            leading={<IconTile icon="document-attach" tone="amber" />}
            trailing={<Icon name="download-outline" size={22} color="blue" />}
            onPress={() => void openBrowserAsync(fileUrl)}
          />
        </View>
      )}
      <ScreenFooter>{children}</ScreenFooter>
    </Screen>
  );
}

function LessonContent({ lesson }: { lesson: PortalLesson }): ReactNode {
  const { WebView } = useAdapters();
  const { colorScheme } = useAppearance();
  // Every response has a newly signed URL, and loading it would restart the video.
  const [contentUrl] = useState(lesson.contentUrl);
  return (
    <View className="flex-1">
      <WebView title={lesson.title} source={{ uri: `${contentUrl}&scheme=${colorScheme}` }} />
    </View>
  );
}
