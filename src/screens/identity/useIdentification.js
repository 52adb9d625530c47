import { useIsMutating, useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '../../api/ApiError';
import { createIdentitySession, exchangeAuthorizationCode } from '../../api/session';
import i18n from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { startSession } from '../../stores/sessionStore';
import { setLastIdentificationMethod } from '../../stores/settingsStore';
import { createPkcePair } from '../../utils/pkce';
import { showCancelled, showFailed, showIdentified } from './identificationOutcome';
import {
  claimPendingIdentification,
  hasPendingIdentification,
  savePendingIdentification,
} from './pendingIdentification';

const IDENTIFICATION_MUTATION_KEY = ['identification'];

async function exchangeCode({ sessionId, codeVerifier, next }, authorizationCode) {
  try {
    const { token, user } = await exchangeAuthorizationCode({
      sessionId,
      authorizationCode,
      codeVerifier,
    });
    startSession({ token, user });
    setLastIdentificationMethod(user.id_method);
    showIdentified(user, next);
  } catch (error) {
    showFailed(getErrorMessage(error), next);
  }
}

async function completeIdentification(secureStorage, returnLink) {
  const pendingIdentification = await claimPendingIdentification(secureStorage);
  if (!pendingIdentification) {
    return;
  }
  const { searchParams } = new URL(returnLink);
  const authorizationCode = searchParams.get('authorization_code');
  const errorCode = searchParams.get('error');

  if (authorizationCode) {
    await exchangeCode(pendingIdentification, authorizationCode);
  } else if (errorCode === 'cancelled') {
    showCancelled();
  } else {
    const messageKey = errorCode === 'session_expired' ? 'identity.expired' : 'identity.failed';
    showFailed(i18n.t(messageKey), pendingIdentification.next);
  }
}

async function runIdentification({ authBrowser, secureStorage }, method, next) {
  const { codeVerifier, codeChallenge } = await createPkcePair();
  const session = await createIdentitySession({
    method,
    codeChallenge,
    returnUrl: authBrowser.returnUrl,
  });
  await savePendingIdentification(secureStorage, { sessionId: session.id, codeVerifier, next });

  const result = await authBrowser.open(session.provider_url);
  if (result.type === 'success') {
    await completeIdentification(secureStorage, result.url);
  } else if (await hasPendingIdentification(secureStorage)) {
    // The identification stays pending: Android can report the closed browser before the return link.
    showCancelled();
  }
}

/** Runs an identification with `mutate(method)`, from the provider's page to the route `next`. */
export function useStartIdentification(next) {
  const services = useServices();
  return useMutation({
    mutationKey: IDENTIFICATION_MUTATION_KEY,
    mutationFn: (method) => runIdentification(services, method, next),
    onError: (error) => showFailed(getErrorMessage(error), next),
  });
}

/** Completes the pending identification with `mutate(returnLink)`. Without one, it does nothing. */
export function useCompleteIdentification() {
  const { secureStorage } = useServices();
  return useMutation({
    mutationKey: IDENTIFICATION_MUTATION_KEY,
    mutationFn: (returnLink) => completeIdentification(secureStorage, returnLink),
    onError: (error) => showFailed(getErrorMessage(error)),
  });
}

/** Reports whether an identification is being started or completed. */
export function useIsIdentifying() {
  return useIsMutating({ mutationKey: IDENTIFICATION_MUTATION_KEY }) > 0;
}
