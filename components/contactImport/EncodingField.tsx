import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { SelectField } from '@/components/form/SelectField';
import { useImportCacheWriter } from '@/hooks/useContactImport';
import type { ContactImportResponse, ImportEncoding } from '@/services/api/generated';
import { setContactImportEncodingMutation } from '@/services/api/generated/@tanstack/react-query.gen';

const ENCODINGS: ImportEncoding[] = [
  'utf_8',
  'utf_16',
  'cp1252',
  'cp1250',
  'cp1251',
  'cp1254',
  'mac_roman',
  'cp932',
  'gb18030',
];

export function EncodingField({ draft }: { draft: ContactImportResponse }): ReactNode {
  const { t } = useTranslation('imports');
  const setEncoding = useMutation({
    ...setContactImportEncodingMutation(),
    onSuccess: useImportCacheWriter(),
  });
  return (
    <Card className="p-3.5">
      <SelectField
        label={t('options.encoding')}
        hint={t('options.encodingHint')}
        options={ENCODINGS.map((encoding) => ({
          value: encoding,
          label: t(`encodings.${encoding}`),
        }))}
        value={setEncoding.isPending ? setEncoding.variables.body.encoding : draft.layout.encoding}
        onChange={(encoding) =>
          setEncoding.mutate({ path: { import_id: draft.id }, body: { encoding } })
        }
      />
    </Card>
  );
}
