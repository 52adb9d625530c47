import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { usePushPermission, useRequestPushPermission } from './usePushPermission';

/** Says that pushes are off on this phone, and how to turn them on. Renders nothing if they are on. */
export function PushPermissionHint() {
  const { t } = useTranslation();
  const { push } = useServices();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();

  if (permission !== 'denied' && permission !== 'undetermined') {
    return null;
  }
  const isDenied = permission === 'denied';

  return (
    <Notice
      tone={isDenied ? 'warning' : 'info'}
      icon="bell-off-outline"
      title={t('pushPermission.title')}
      message={t(`pushPermission.${permission}.message`)}
      action={
        <Button
          compact
          variant="outline"
          label={t(`pushPermission.${permission}.action`)}
          loading={requestPermission.isPending}
          onPress={() => (isDenied ? push.openSettings() : requestPermission.mutate())}
        />
      }
    />
  );
}
