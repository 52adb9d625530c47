import * as Linking from 'expo-linking';
import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useCompleteIdentification } from './useIdentification';

/** Completes an identification whose return link arrives as a deep link, also on a cold start. */
export function ReturnLinkListener() {
  const { returnUrl } = useServices().authBrowser;
  const { mutate: completeIdentification } = useCompleteIdentification();

  useEffect(() => {
    function handleLink(url) {
      if (url?.startsWith(`${returnUrl}?`)) {
        completeIdentification(url);
      }
    }

    Linking.getInitialURL().then(handleLink);
    const subscription = Linking.addEventListener('url', ({ url }) => handleLink(url));
    return () => subscription.remove();
  }, [returnUrl, completeIdentification]);

  return null;
}
