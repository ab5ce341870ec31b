import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BlockStyleOutput, PageTheme } from '@/services/api/generated';

import { createFieldBinder, type ValuesBinding } from './fieldBinding';
import { OptionRow, SwatchRow } from './OptionRows';

export function BlockStyleFields({
  theme,
  ...props
}: ValuesBinding<BlockStyleOutput> & { theme: PageTheme }): ReactNode {
  const { t } = useTranslation('funnels', { keyPrefix: 'fields' });
  const bindField = createFieldBinder(props);
  return (
    <>
      <SwatchRow
        {...bindField('background')}
        label={t('background')}
        options={['page', 'card', 'tint', 'accent', 'inverse']}
        getColor={(option) => theme.surfaces[option].background}
      />
      <OptionRow
        {...bindField('alignment')}
        label={t('alignment')}
        options={['left', 'center', 'right']}
      />
      <OptionRow
        {...bindField('spacing')}
        label={t('spacing')}
        options={['compact', 'normal', 'roomy']}
      />
      <OptionRow {...bindField('column')} label={t('column')} options={['main', 'left', 'right']} />
    </>
  );
}
