import { useTranslation } from 'react-i18next';

import { Screen, SignedOutState, UnavailableState } from '../../components';
import { useIsModerator, useIsSignedIn } from '../../stores/sessionStore';

function AccessDeniedScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('moderation.title')}>
      {useIsSignedIn() ? (
        <UnavailableState
          icon="shield-lock-outline"
          title={t('moderation.forbiddenTitle')}
          message={t('moderation.forbiddenMessage')}
        />
      ) : (
        <SignedOutState />
      )}
    </Screen>
  );
}

/** Wraps a staff screen, which a link can open for anyone and which can outlive a session. */
export function requireModerator(StaffScreen) {
  return function ModeratorOnlyScreen(screenProps) {
    return useIsModerator() ? <StaffScreen {...screenProps} /> : <AccessDeniedScreen />;
  };
}
