import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/ApiError';
import { useIsOnline } from '../../api/connectivity';
import { useExportData } from '../../api/profile';
import { ListRow, RowGroup } from '../../components';
import { showSnackbar } from '../../stores/snackbarStore';

/** The export and the deletion of the user's data. */
export function YourDataSection({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const dataExport = useExportData();

  function handleExportPress() {
    dataExport.mutate(undefined, { onError: (error) => showSnackbar(getErrorMessage(error)) });
  }

  return (
    <RowGroup title={t('profile.yourData')}>
      <ListRow
        icon="download-outline"
        title={t('profile.downloadData')}
        subtitle={t(isOnline ? 'profile.downloadDataHint' : 'common.needsConnection')}
        disabled={!isOnline}
        loading={dataExport.isPending}
        onPress={handleExportPress}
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
