import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components';
import { MAX_INPUT_LENGTH, TEXT_LIMITS } from '../../constants/drafts';
import { cleanInput, getLengthError, isTooLong } from './draftRules';

/**
 * A counted `TextField` for one of a draft's texts. Text over the limit is kept, with an error.
 *
 * @param {object} props
 * @param {keyof typeof TEXT_LIMITS} props.field
 * @param {boolean} [props.isErrorVisible] Also reports text that is too short.
 */
export function DraftTextField({ field, value, isErrorVisible, onChangeText, ...textFieldProps }) {
  const { t } = useTranslation();
  const [isInputRefused, setIsInputRefused] = useState(false);
  const lengthError =
    isErrorVisible || isTooLong(field, value) ? getLengthError(field, value) : null;

  function handleChangeText(text) {
    const isStorable = text.length <= MAX_INPUT_LENGTH;
    setIsInputRefused(!isStorable);
    if (isStorable) {
      onChangeText(cleanInput(field, text));
    }
  }

  return (
    <TextField
      multiline
      value={value}
      error={isInputRefused ? t('drafts.errors.pasteRefused') : lengthError}
      characterLimit={TEXT_LIMITS[field].max}
      onChangeText={handleChangeText}
      {...textFieldProps}
    />
  );
}
