import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFunnelOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { type BlockFieldsProps, createFieldBinder } from './fieldBinding';
import { OptionRow } from './OptionRows';
import { RecordChoiceField } from './RecordChoiceField';
import { LineField, LinkField } from './TextInputs';

export function ButtonFields(props: BlockFieldsProps<'button'>): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'fields' });
  const bindField = createFieldBinder(props);
  const { action } = props.values;
  const stepsQuery = useQuery({
    ...getFunnelOptions({ path: { funnel_id: props.funnelId } }),
    select: (funnel) => funnel.steps.map(({ id, title, slug }) => ({ id, name: title || slug })),
  });
  return (
    <>
      <LineField {...bindField('label')} label={t('buttonLabel')} />
      <OptionRow
        {...bindField('action')}
        label={t('action')}
        options={['url', 'next_step', 'page', 'scroll']}
      />
      {action === 'url' && (
        <LinkField {...bindField('url')} label={t('link')} hint={t('linkHint')} />
      )}
      {action === 'page' && (
        <RecordChoiceField {...bindField('pageId')} label={t('step')} query={stepsQuery} />
      )}
      <OptionRow
        {...bindField('layout')}
        label={t('layout')}
        options={['solid', 'outline', 'row']}
      />
      <LineField {...bindField('note')} label={t('note')} />
    </>
  );
}
