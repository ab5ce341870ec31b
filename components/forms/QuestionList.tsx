import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SortableGridProps } from 'react-native-sortables';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { DragHandle, SortableList } from '@/components/common/SortableList';
import type { FormField } from '@/services/api/generated';
import { joinDetails } from '@/utils/details';

import { FIELD_TYPES, findFieldError, getFieldTitle } from './formFields';

/** The scroll view that a drag near its edge scrolls. */
export type ScrollableRef = SortableGridProps<FormField>['scrollableRef'];

interface QuestionListProps {
  fields: FormField[];
  showsErrors: boolean;
  scrollView: ScrollableRef;
  onReorder: (fields: FormField[]) => void;
  onEdit: (field: FormField) => void;
}

export function QuestionList({
  fields,
  showsErrors,
  scrollView,
  onReorder,
  onEdit,
}: QuestionListProps): ReactNode {
  return (
    <SortableList
      items={fields}
      getKey={(field) => field.key}
      scrollableRef={scrollView}
      onReorder={onReorder}
      renderItem={(field) => (
        <QuestionCard
          field={field}
          error={showsErrors ? findFieldError(field) : undefined}
          onPress={() => onEdit(field)}
        />
      )}
    />
  );
}

interface QuestionCardProps {
  field: FormField;
  error: string | undefined;
  onPress: () => void;
}

function QuestionCard({ field, error, onPress }: QuestionCardProps): ReactNode {
  const { t } = useTranslation('forms');
  const { icon, tone } = FIELD_TYPES[field.type];
  const title = getFieldTitle(field);
  const isMapped = Boolean(field.contactField ?? field.customFieldId);
  const details = [
    t(isMapped ? 'question.isMapped' : `types.${field.type}`),
    field.required && t('question.required'),
  ];
  return (
    <Card>
      <Row
        title={title}
        subtitle={joinDetails(details)}
        leading={<IconTile icon={icon} tone={tone} />}
        onPress={onPress}
        action={<DragHandle label={t('question.dragHandle', { title })} />}
      />
      {error ? (
        <AppText variant="secondary" color="red" role="alert" className="bg-red-tint px-3.5 py-2">
          {error}
        </AppText>
      ) : null}
    </Card>
  );
}
