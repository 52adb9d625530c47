import { getErrorMessage } from '../../api/ApiError';
import { useServices } from '../../services/ServicesContext';
import { showSnackbar } from '../../stores/snackbarStore';

/** Returns a function that opens the share sheet with the public link of an `InitiativeDetail`. */
export function useShareInitiative() {
  const { share } = useServices();

  return async function shareInitiative(initiative) {
    try {
      await share.shareLink({ title: initiative.title, url: initiative.share_url });
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    }
  };
}
