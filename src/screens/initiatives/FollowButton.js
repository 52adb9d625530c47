import { useFocusEffect, useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/ApiError';
import { useIsOnline } from '../../api/connectivity';
import { useSetFollowing } from '../../api/follows';
import { useSigningStatus } from '../../api/signatures';
import { Chip } from '../../components';
import { useIsSignedIn, useSessionStore } from '../../stores/sessionStore';
import { showSnackbar } from '../../stores/snackbarStore';

const MUTATE_OPTIONS = { onError: (error) => showSnackbar(getErrorMessage(error)) };

/** Toggles following. A visitor identifies first, and then follows without a second press. */
export function FollowButton({ initiativeId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const isFollowing = useSigningStatus(initiativeId).data?.is_following ?? false;
  const { mutate: setFollowing } = useSetFollowing(initiativeId);
  const shouldFollowOnReturn = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (shouldFollowOnReturn.current && useSessionStore.getState().token) {
        setFollowing(true, MUTATE_OPTIONS);
      }
      shouldFollowOnReturn.current = false;
    }, [setFollowing]),
  );

  function handlePress() {
    if (!isOnline) {
      showSnackbar(t('common.needsConnection'));
    } else if (isSignedIn) {
      Haptics.selectionAsync();
      setFollowing(!isFollowing, MUTATE_OPTIONS);
    } else {
      shouldFollowOnReturn.current = true;
      navigation.navigate('Identify');
    }
  }

  return (
    <Chip
      icon={isFollowing ? 'check' : 'plus'}
      label={t(isFollowing ? 'initiative.following' : 'initiative.follow')}
      selected={isFollowing}
      onPress={handlePress}
    />
  );
}
