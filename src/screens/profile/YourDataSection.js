import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { useExportData } from '../../api/profile';
import { ListRow, RowGroup } from '../../components';
import { showRetrySnackbar } from '../../stores/snackbarStore';

/** The export and the deletion of the user's data. */
export function YourDataSection({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const dataExport = useExportData();

  function exportData() {
    dataExport.mutateAsync().catch((error) => showRetrySnackbar(error, exportData));
  }

  return (
    <RowGroup title={t('profile.yourData')}>
      <ListRow
        icon="download-outline"
        title={t('profile.downloadData')}
        subtitle={t(isOnline ? 'profile.downloadDataHint' : 'common.needsConnection')}
        disabled={!isOnline}
        loading={dataExport.isPending}
        onPress={exportData}
      />
      <ListRow
        destructive
        icon="account-remove-outline"
        title={t(user.deletion_due_at ? 'deletion.requestedTitle' : 'deletion.request')}
        onPress={() => navigation.navigate('DataDeletion')}
      />
    </RowGroup>
  );
}
