import { useMunicipalities } from '../../api/platform';
import { PARLIAMENT_THRESHOLD } from '../../constants/drafts';

/** Returns how many signatures a draft's addressee needs, or undefined while that is not known. */
export function useThreshold({ target_type: targetType, municipality_id: municipalityId }) {
  const { data: municipalities } = useMunicipalities();

  return targetType === 'parliament'
    ? PARLIAMENT_THRESHOLD
    : municipalities?.find(({ id }) => id === municipalityId)?.signature_threshold;
}
