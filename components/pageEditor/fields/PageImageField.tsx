import type { ReactNode } from 'react';

import { ImageField } from '@/components/form/ImageField';
import { useAssetUrl } from '@/hooks/useAssetUrl';
import type { FieldBinding } from '@/hooks/useForm';
import type { MediaResponse } from '@/services/api/generated';

/** The value is the image's path on the server, or '' for none. */
export function PageImageField({
  value,
  onChange,
  label,
}: FieldBinding<string> & { label: string }): ReactNode {
  return (
    <ImageField
      label={label}
      imageUrl={useAssetUrl(value)}
      onChange={(media) => onChange(media ? getMediaPath(media) : '')}
    />
  );
}

/** A path, unlike a URL, also works on the funnel's own domain. */
export function getMediaPath(media: MediaResponse): string {
  return `/media/${media.id}`;
}
