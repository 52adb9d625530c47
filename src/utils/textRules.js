import i18n from '../i18n';
import { countCharacters } from './text';

/** Returns the react-hook-form rules of a text field. It is required if `requiredMessage` is given. */
export function createTextRules(maxLength, requiredMessage) {
  return {
    validate(text) {
      const characterCount = countCharacters(text);
      if (characterCount > maxLength) {
        return i18n.t('errors.tooLong', { limit: maxLength });
      }
      return characterCount === 0 ? requiredMessage : undefined;
    },
  };
}
