import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import { getErrorCode } from '@/services/api/errors';
import type { FormField, FormPropsOutput } from '@/services/api/generated';
import { getFormOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { CanvasButton, CanvasIcon, CanvasInput, CanvasPrompt, useCardStyle } from './CanvasShapes';
import { CanvasNote, CanvasText } from './CanvasText';

// A longer list of options is a dropdown on the published page.
const MAX_RADIO_BUTTON_COUNT = 6;

export function FormView({ formId, title, buttonLabel, note, layout }: FormPropsOutput): ReactNode {
  const { t } = useTranslation('funnels');
  const cardStyle = useCardStyle();
  const query = useQuery({
    ...getFormOptions({ path: { form_id: formId ?? '' } }),
    enabled: formId !== null,
  });
  if (!formId || getErrorCode(query.error) === 'not_found')
    return <CanvasPrompt icon="document-text-outline" text={t('prompts.form')} />;
  return (
    <View className="w-full" style={layout === 'card' && cardStyle}>
      <View className="gap-3.5">
        {title ? (
          <CanvasText font="heading" size={22} align={layout === 'card' ? 'left' : undefined}>
            {title}
          </CanvasText>
        ) : null}
        {query.data?.fields.map((field) => (
          <QuestionView key={field.key} field={field} />
        ))}
        <CanvasButton label={buttonLabel} />
      </View>
      <CanvasNote text={note} align="center" />
    </View>
  );
}

function QuestionView({ field }: { field: FormField }): ReactNode {
  const { t } = useTranslation('funnels');
  const label = field.required ? field.label : t('canvas.optional', { label: field.label });
  if (field.type === 'checkbox') return <OptionView icon="square-outline" label={field.label} />;
  if (!field.options || field.options.length > MAX_RADIO_BUTTON_COUNT)
    return <CanvasInput label={label} height={field.type === 'long_text' ? 122 : undefined} />;
  return (
    <View>
      <CanvasText font="strong" size={14} align="left">
        {label}
      </CanvasText>
      {field.options.map((option) => (
        <OptionView key={option} icon="radio-button-off" label={option} />
      ))}
    </View>
  );
}

function OptionView({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <CanvasIcon name={icon} size={26} color="muted" />
      <CanvasText align="left" style={{ flex: 1 }}>
        {label}
      </CanvasText>
    </View>
  );
}
