import { StackActions } from '@react-navigation/native';

import i18n from '../../i18n';
import { navigationRef } from '../../navigation/navigationRef';
import { hideSnackbar, showSnackbar } from '../../stores/snackbarStore';

// An outcome can arrive on a cold start, when the Identify screen is not open.

function isIdentifyScreenOpen() {
  return navigationRef.getCurrentRoute()?.name === 'Identify';
}

function closeIdentifyScreen() {
  if (isIdentifyScreenOpen()) {
    navigationRef.goBack();
  }
}

/** Continues to the route `next`, or returns to the screen that asked for the identification. */
export function showIdentified(user, next) {
  if (next?.name === 'SignConfirm') {
    // That screen names the user itself.
    hideSnackbar();
  } else {
    showSnackbar(i18n.t('identity.identifiedAs', { name: user.full_name }));
  }

  if (!next) {
    closeIdentifyScreen();
  } else if (isIdentifyScreenOpen()) {
    navigationRef.dispatch(StackActions.replace(next.name, next.params));
  } else {
    navigationRef.navigate(next.name, next.params);
  }
}

export function showCancelled() {
  closeIdentifyScreen();
  showSnackbar(i18n.t('identity.cancelled'));
}

/** Shows `errorMessage` on the Identify screen, from which the user can try again. */
export function showFailed(errorMessage, next) {
  navigationRef.navigate('Identify', { next, errorMessage });
}
