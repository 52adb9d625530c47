import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getErrorMessage } from '../../api/ApiError';
import { useExportQrCode } from '../../api/campaign';
import { useIsOnline } from '../../api/connectivity';
import { AppText, BottomSheet, Button, ButtonRow, Notice, QrCode } from '../../components';
import { SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../services/ServicesContext';

const QR_CODE_SIZE = 216;

function ShareActions({ initiative }) {
  const { t } = useTranslation();
  const { share } = useServices();
  const qrCodeExport = useExportQrCode(initiative.id);
  const isOnline = useIsOnline();
  const { title, share_url: url } = initiative;
  const actions = {
    send: () => share.shareLink({ title, url }),
    copy: () => setStringAsync(url),
    save: () => qrCodeExport.mutateAsync(),
  };
  const action = useMutation({ mutationFn: (actionName) => actions[actionName]() });
  const isCopied = action.isSuccess && action.variables === 'copy';
  useAnnouncement(isCopied ? t('shareSheet.copied') : null);

  return (
    <View style={styles.actions}>
      {action.isError && <Notice tone="error" message={getErrorMessage(action.error)} />}
      <Button
        icon="share-variant"
        label={t('shareSheet.send')}
        onPress={() => action.mutate('send')}
      />
      <ButtonRow>
        <Button
          compact
          variant={isCopied ? 'success' : 'outline'}
          icon={isCopied ? 'check' : 'content-copy'}
          label={t(isCopied ? 'shareSheet.copied' : 'shareSheet.copy')}
          onPress={() => action.mutate('copy')}
        />
        <Button
          compact
          variant="outline"
          icon="tray-arrow-down"
          label={t('shareSheet.saveCode')}
          disabled={!isOnline}
          loading={action.isPending && action.variables === 'save'}
          onPress={() => action.mutate('save')}
        />
      </ButtonRow>
    </View>
  );
}

/**
 * Offers an initiative's public link: to send, to copy, and as a QR code.
 *
 * @param {object} props
 * @param {{id: string, title: string, share_url: string}} props.initiative
 */
export function ShareSheet({ initiative, visible, onDismiss }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <BottomSheet
      title={t('common.share')}
      visible={visible}
      onDismiss={onDismiss}
      footer={<ShareActions initiative={initiative} />}
    >
      <QrCode
        value={initiative.share_url}
        size={QR_CODE_SIZE}
        label={t('shareSheet.codeLabel')}
        style={[styles.code, { borderColor: colors.outline }]}
      />
      <View style={styles.caption}>
        <AppText variant="cardTitle" centered>
          {initiative.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" centered>
          {t('shareSheet.codeHint')}
        </AppText>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  code: { borderWidth: 1 },
  caption: { gap: SPACING.XS },
  actions: { gap: SPACING.SM },
});
