import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/ApiError';
import { useIsOnline } from '../../api/connectivity';
import { useExportHandoverDocument } from '../../api/moderation';
import { Button, Footnote, Icon, ListRow, Notice, RowGroup } from '../../components';
import { useCurrentUser } from '../../stores/sessionStore';
import { useSigningMinutesLeft } from '../signing/useSigningMinutesLeft';

const FILE_NAME_ID_LENGTH = 8;

const DOCUMENTS = [
  {
    name: 'signerList',
    icon: 'table-account',
    resource: 'signatures.csv',
    fileNameSuffix: 'paraksti.csv',
    mimeType: 'text/csv',
  },
  {
    name: 'coverSheet',
    icon: 'file-document-outline',
    resource: 'cover-sheet.html',
    fileNameSuffix: 'titullapa.html',
    mimeType: 'text/html',
  },
];

/** The rows that export the signer list and the cover sheet of a submitted initiative. */
export function HandoverDocuments({ initiative }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const needsIdentification = useSigningMinutesLeft(user) === 0;
  const documentExport = useExportHandoverDocument(initiative.id);

  function openIdentify() {
    documentExport.reset();
    navigation.navigate('Identify');
  }

  // The device's clock may be wrong, so the request is always sent and the server decides.
  function exportFile(file) {
    documentExport.mutate(file, {
      onError: (error) => error.code === 'session_expired' && openIdentify(),
    });
  }

  function exportDocument({ resource, fileNameSuffix, mimeType }) {
    const fileName = `rosini-${initiative.id.slice(0, FILE_NAME_ID_LENGTH)}-${fileNameSuffix}`;
    exportFile({ resource, fileName, mimeType });
  }

  return (
    <>
      {needsIdentification && (
        <Notice
          message={t('moderation.handover.identifyAgain')}
          action={
            <Button variant="outline" compact label={t('common.identify')} onPress={openIdentify} />
          }
        />
      )}
      {documentExport.isError && (
        <Notice
          tone="error"
          message={getErrorMessage(documentExport.error)}
          action={
            <Button
              variant="outline"
              compact
              label={t('common.retry')}
              disabled={!isOnline}
              onPress={() => exportFile(documentExport.variables)}
            />
          }
        />
      )}
      <RowGroup title={t('moderation.handover.title')}>
        {DOCUMENTS.map((handoverDocument) => (
          <ListRow
            key={handoverDocument.name}
            icon={handoverDocument.icon}
            tone="info"
            title={t(`moderation.handover.${handoverDocument.name}`)}
            subtitle={t(`moderation.handover.${handoverDocument.name}Summary`)}
            trailing={<Icon name="tray-arrow-down" size={22} color="textSecondary" />}
            loading={
              documentExport.isPending &&
              documentExport.variables.resource === handoverDocument.resource
            }
            disabled={!isOnline || documentExport.isPending}
            onPress={() => exportDocument(handoverDocument)}
          />
        ))}
      </RowGroup>
      <Footnote icon="lock-outline">{t('moderation.handover.privacyNote')}</Footnote>
    </>
  );
}
