import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { PagedList } from '@/components/common/PagedList';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { useCsvShare } from '@/hooks/useCsvShare';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import {
  type ContactImportResponse,
  exportRejectedRows,
  type ImportIssueResponse,
} from '@/services/api/generated';
import { listContactImportIssuesOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { joinDetails } from '@/utils/details';

interface IssueListProps {
  contactImport: ContactImportResponse;
  header: ReactNode;
}

export function IssueList({ contactImport, header }: IssueListProps): ReactNode {
  const { t } = useTranslation('imports', { keyPrefix: 'issues' });
  const path = { import_id: contactImport.id };
  const query = usePagedQuery(listContactImportIssuesOptions({ path }));
  const share = useCsvShare(t('fileName'), (options) => exportRejectedRows({ ...options, path }));
  return (
    <PagedList
      query={query}
      subject={t('subject')}
      empty={null}
      header={
        <View className="gap-2 pt-1">
          {header}
          {contactImport.rejectedCount > 0 && (
            <Button
              label={t('share')}
              icon="share-outline"
              variant="tinted"
              isLoading={share.isPending}
              onPress={share.mutate}
            />
          )}
        </View>
      }
      renderItem={(issue, index) => {
        const card = <IssueCard issue={issue} />;
        return index === 0 ? <Section title={t('title')}>{card}</Section> : card;
      }}
    />
  );
}

function IssueCard({ issue }: { issue: ImportIssueResponse }): ReactNode {
  const { t } = useTranslation('imports', { keyPrefix: 'issues' });
  const { reason, rowNumber, value, isRejected } = issue;
  return (
    <Card>
      <Row
        title={reason}
        subtitle={joinDetails([t('row', { rowNumber }), value])}
        badge={
          <Badge
            label={t(isRejected ? 'rejected' : 'warning')}
            tone={isRejected ? 'red' : 'amber'}
          />
        }
      />
    </Card>
  );
}
