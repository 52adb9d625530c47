import { useConfig, useMunicipalities } from '../../api/platform';

/** Returns how many signatures a draft's addressee needs, or undefined while that is not known. */
export function useThreshold({ target_type: targetType, municipality_id: municipalityId }) {
  const { data: config } = useConfig();
  const { data: municipalities } = useMunicipalities();

  return targetType === 'parliament'
    ? config?.parliament_threshold
    : municipalities?.find(({ id }) => id === municipalityId)?.signature_threshold;
}
