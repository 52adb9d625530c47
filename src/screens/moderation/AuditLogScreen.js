import { useTranslation } from 'react-i18next';

import { useAuditLog } from '../../api/moderation';
import { EmptyState, QueryList, Screen } from '../../components';
import { AuditLogCard } from './AuditLogCard';

export function AuditLogScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('moderation.auditLog.title')} scrollable={false}>
      <QueryList
        query={useAuditLog()}
        renderItem={({ item }) => <AuditLogCard entry={item} />}
        empty={
          <EmptyState
            icon="history"
            title={t('moderation.auditLog.emptyTitle')}
            message={t('moderation.auditLog.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
