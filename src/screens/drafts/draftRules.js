import { TEXT_LIMITS } from '../../constants/drafts';
import i18n from '../../i18n';
import { countCharacters, normalizeText } from '../../utils/text';

export const TEXT_FIELDS = ['title', 'problem', 'solution'];

/** The wizard's steps. A step that edits a text has the name of its field. */
export const STEPS = ['target', ...TEXT_FIELDS, 'preview'];

/** Reports whether the author may edit or delete an initiative in `status`. */
export function isEditable(status) {
  return status === 'draft' || status === 'rejected';
}

/** Removes what the server cannot store. A title also becomes one line, as it does on the server. */
export function cleanInput(field, text) {
  const storableText = text.replaceAll('\0', '');
  return field === 'title' ? storableText.replace(/\s+/g, ' ') : storableText;
}

export function isTooLong(field, text) {
  return countCharacters(text) > TEXT_LIMITS[field].max;
}

/** Returns why `text` cannot be submitted as `field`, or null. */
export function getLengthError(field, text) {
  const { min, max } = TEXT_LIMITS[field];
  if (isTooLong(field, text)) {
    return i18n.t('errors.tooLong', { limit: max });
  }
  return countCharacters(text) < min ? i18n.t('drafts.errors.tooShort', { limit: min }) : null;
}

/** Returns why the author cannot continue from `step`, or null. */
export function getStepError(step, content) {
  if (step === 'target') {
    const isMissing = content.target_type === 'municipality' && content.municipality_id === null;
    return isMissing ? i18n.t('drafts.errors.municipalityRequired') : null;
  }
  return TEXT_FIELDS.includes(step) ? getLengthError(step, content[step]) : null;
}

/** Returns the first step that has an error, or the preview. */
export function findUnfinishedStep(content) {
  return STEPS.find((step) => getStepError(step, content)) ?? 'preview';
}

/** Reports whether the server would refuse `content` even as a draft. */
export function exceedsLimits(content) {
  return TEXT_FIELDS.some((field) => isTooLong(field, content[field]));
}

export function isBlank(content) {
  return content.municipality_id === null && TEXT_FIELDS.every((field) => !content[field].trim());
}

/** Reports whether two contents are equal after the server's normalization. */
export function isSameContent(first, second) {
  return (
    first.target_type === second.target_type &&
    first.municipality_id === second.municipality_id &&
    TEXT_FIELDS.every((field) => normalizeText(first[field]) === normalizeText(second[field]))
  );
}
