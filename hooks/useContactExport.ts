import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/context/WorkspaceContext';
import { type ContactSelection, exportContacts } from '@/services/api/generated';

import { useCsvShare } from './useCsvShare';

interface ContactExport {
  exportContacts: (selection: ContactSelection) => void;
  isExporting: boolean;
}

export function useContactExport(): ContactExport {
  const { t } = useTranslation('imports');
  const { name } = useWorkspace();
  const share = useCsvShare(t('exportFileName', { name }), (options, body: ContactSelection) =>
    exportContacts({ ...options, body }),
  );
  return { exportContacts: share.mutate, isExporting: share.isPending };
}
