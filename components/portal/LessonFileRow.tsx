import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { useColors } from '@/context/ThemeContext';
import type { LessonMedia, PortalLesson } from '@/services/api/generated';
import { formatFileSize } from '@/utils/fileSize';

export type RefetchLesson = UseQueryResult<PortalLesson, unknown>['refetch'];

interface LessonFileRowProps {
  file: LessonMedia;
  refetchLesson: RefetchLesson;
}

/** A press fetches a newly signed URL, because the last one may have expired. */
export function LessonFileRow({ file, refetchLesson }: LessonFileRowProps): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'portal.lesson' });
  const colors = useColors();
  const download = useMutation({
    mutationFn: () => refetchLesson({ throwOnError: true }),
    onSuccess: ({ data: lesson }) => {
      if (lesson?.fileUrl) void openBrowserAsync(lesson.fileUrl);
    },
    meta: { skipsRefetch: true },
  });

  function startDownload(): void {
    if (!download.isPending) download.mutate();
  }

  return (
    <View className="border-t border-border bg-card">
      <Row
        title={file.fileName}
        subtitle={t('download', { size: formatFileSize(file.byteCount) })}
        leading={<IconTile icon="document-text" tone="amber" />}
        trailing={
          download.isPending ? (
            <ActivityIndicator aria-hidden color={colors.blue} />
          ) : (
            <Icon name="download-outline" size={22} color="blue" />
          )
        }
        onPress={startDownload}
      />
    </View>
  );
}
