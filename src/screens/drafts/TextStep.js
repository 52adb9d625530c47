import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSimilarInitiatives } from '../../api/drafts';
import { getItems } from '../../api/pagination';
import { Footnote } from '../../components';
import { TEXT_LIMITS } from '../../constants/drafts';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { normalizeText } from '../../utils/text';
import { getLengthError } from './draftRules';
import { DraftTextField } from './DraftTextField';
import { SimilarInitiatives } from './SimilarInitiatives';
import { TipCard } from './TipCard';

const SUGGESTION_DELAY_MS = 600;

/** Suggestions are optional, so nothing shows while they load or after they fail. */
function TitleSuggestions({ title }) {
  const { t } = useTranslation();
  const searchedTitle = useDebouncedValue(normalizeText(title), SUGGESTION_DELAY_MS);
  const isValidTitle = getLengthError('title', searchedTitle) === null;
  const initiatives = getItems(
    useSimilarInitiatives(searchedTitle, { enabled: isValidTitle }).data,
  );

  return isValidTitle && initiatives.length > 0 ? (
    <>
      <SimilarInitiatives initiatives={initiatives} />
      <Footnote>{t('drafts.similar.note')}</Footnote>
    </>
  ) : null;
}

/** The step that edits the title, the problem or the solution. `onChange` receives the changed field. */
export function TextStep({ field, content, isErrorVisible, onChange, onSubmitEditing }) {
  const { t } = useTranslation();
  const isTitle = field === 'title';
  const inputProps = isTitle
    ? { style: styles.title, returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing }
    : { style: styles.body };

  return (
    <>
      <DraftTextField
        field={field}
        label={t(`drafts.steps.${field}.name`)}
        hideLabel
        placeholder={t(`drafts.steps.${field}.placeholder`)}
        hint={t('drafts.lengthHint', TEXT_LIMITS[field])}
        value={content[field]}
        isErrorVisible={isErrorVisible}
        onChangeText={(text) => onChange({ [field]: text })}
        {...inputProps}
      />
      {isTitle && <TitleSuggestions title={content.title} />}
      <TipCard title={t('drafts.tipTitle')} message={t(`drafts.steps.${field}.tip`)} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: 100 },
  body: { minHeight: 210 },
});
