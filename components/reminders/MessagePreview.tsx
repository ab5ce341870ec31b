import { useQuery } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { LabeledValue } from '@/components/detail/LabeledValue';
import { TextPreview } from '@/components/messageEditor/TextPreview';
import { useExampleValues } from '@/components/messageEditor/useExampleValues';
import { ColorScope } from '@/context/ThemeContext';
import type { BookingMessageKind, BookingMessageText } from '@/services/api/generated';
import { getBrandOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { substituteMergeFields } from '@/utils/mergeFields';
import { type Colors, COLORS_BY_SCHEME } from '@/utils/theme';

interface MessagePreviewProps {
  kind: BookingMessageKind;
  text: BookingMessageText;
}

/** Shows the wording as an example client would receive it. */
export function MessagePreview({ kind, text }: MessagePreviewProps): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'messages.preview' });
  const values = useExampleValues();
  const body = substituteMergeFields(text.body, values);

  if (kind === 'reminder_text')
    return (
      <Section title={t('title')}>
        <TextPreview text={body} isCounterHidden />
      </Section>
    );
  return (
    <Section title={t('title')}>
      <Card>
        <Row
          title={substituteMergeFields(text.subject, values)}
          subtitle={values.business}
          leading={<Avatar name={values.business} />}
        />
        <BrandColors>
          <View className="gap-3 rounded-card border border-t-4 border-border border-t-accent bg-card p-4">
            <AppText variant="heading">{values.session}</AppText>
            <AppText>{body}</AppText>
            <View className="rounded-input bg-input">
              <LabeledValue label={t('when')} value={t('dateAndTime', values)} />
            </View>
            <View className="self-start rounded-input bg-accent px-4 py-2.5">
              <AppText variant="label" color="on-accent">
                {t(`buttons.${kind}`)}
              </AppText>
            </View>
          </View>
        </BrandColors>
      </Card>
    </Section>
  );
}

/** Email is light in both color schemes, and takes the workspace's palette once that has loaded. */
function BrandColors({ children }: PropsWithChildren): ReactNode {
  const palette = useQuery(getBrandOptions()).data?.palette;
  const colors = useMemo<Colors>(
    () => ({
      ...COLORS_BY_SCHEME.light,
      ...(palette && {
        page: palette.page,
        input: palette.tint,
        border: palette.border,
        primary: palette.text,
        muted: palette.mutedText,
        accent: palette.accent,
        'on-accent': palette.onAccent,
      }),
    }),
    [palette],
  );
  return (
    <ColorScope colors={colors} className="overflow-hidden">
      <View className="bg-page p-3.5">{children}</View>
    </ColorScope>
  );
}
