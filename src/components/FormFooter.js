import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../api/ApiError';
import { useIsSignedIn } from '../stores/sessionStore';
import { Button } from './Button';
import { Notice } from './Notice';
import { OnlineButton } from './OnlineButton';

/**
 * A form's `OnlineButton`, under the `error` of its last request. If the token expires while the
 * user writes, it offers Identify, which returns to the form with the text intact.
 */
export function FormFooter({ error, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const [fieldMessage] = Object.values(error?.fields ?? {});

  if (!isSignedIn) {
    return <Button label={t('common.identify')} onPress={() => navigation.navigate('Identify')} />;
  }
  return (
    <>
      {error && error.code !== 'unauthenticated' && (
        <Notice tone="error" message={fieldMessage ?? getErrorMessage(error)} />
      )}
      <OnlineButton {...buttonProps} />
    </>
  );
}
