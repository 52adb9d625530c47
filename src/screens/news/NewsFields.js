import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components';
import { MAX_NEWS_BODY_LENGTH, MAX_NEWS_TITLE_LENGTH } from '../../constants/news';
import { createTextRules } from '../../utils/textRules';
import { CoverField } from './CoverField';
import { InitiativeLinkField } from './InitiativeLinkField';

/** The composer's inputs for `item`, the current values of the react-hook-form `form`. */
export function NewsFields({ form, item, upload }) {
  const { t } = useTranslation();

  function getTextFieldProps(name, characterLimit) {
    const rules = createTextRules(characterLimit, t('news.required'));
    return { control: form.control, name, characterLimit, rules };
  }

  function setValues(values) {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true });
    }
  }

  return (
    <>
      <CoverField item={item} upload={upload} onChange={setValues} />
      <FormTextField
        label={t('news.title')}
        {...getTextFieldProps('title', MAX_NEWS_TITLE_LENGTH)}
      />
      <FormTextField
        multiline
        label={t('news.body')}
        {...getTextFieldProps('body', MAX_NEWS_BODY_LENGTH)}
      />
      <InitiativeLinkField item={item} onChange={setValues} />
    </>
  );
}
