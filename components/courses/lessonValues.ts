import type { LessonFields, LessonMedia, LessonResponse } from '@/services/api/generated';

export const VIDEO_SOURCES = ['upload', 'link'] as const;

export interface LessonValues {
  title: string;
  body: string;
  videoSource: (typeof VIDEO_SOURCES)[number];
  video: LessonMedia | null;
  videoUrl: string;
  file: LessonMedia | null;
  durationMin: string;
  isPublished: boolean;
}

export function buildLessonValues(lesson?: LessonResponse): LessonValues {
  return {
    title: lesson?.title ?? '',
    body: lesson?.body ?? '',
    videoSource: lesson?.videoUrl ? 'link' : 'upload',
    video: lesson?.video ?? null,
    videoUrl: lesson?.videoUrl ?? '',
    file: lesson?.file ?? null,
    durationMin: String(lesson?.durationMin ?? ''),
    isPublished: lesson?.isPublished ?? true,
  };
}

/** Only the video of the selected `videoSource` is saved. */
export function buildLessonFields(values: LessonValues): LessonFields {
  const isUpload = values.videoSource === 'upload';
  return {
    title: values.title,
    body: values.body,
    videoMediaId: isUpload ? values.video?.id : null,
    videoUrl: isUpload ? null : values.videoUrl,
    fileMediaId: values.file?.id,
    durationMin: Number(values.durationMin) || null,
    isPublished: values.isPublished,
  };
}
