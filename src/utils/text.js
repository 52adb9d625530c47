/** Applies the server's normalization of user text: NFC, CRLF to LF, and trimming. */
export function normalizeText(text) {
  return text.normalize('NFC').replace(/\r\n/g, '\n').trim();
}

/** Counts the Unicode code points of the normalized `text`, as the server's length limits do. */
export function countCharacters(text) {
  return Array.from(normalizeText(text)).length;
}

function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Reports whether `text` contains every word of `search`, ignoring case and diacritics. */
export function matchesSearch(text, search) {
  const foldedText = foldText(text);
  return foldText(search)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}

/** Returns the first word of `fullName`. */
export function getFirstName(fullName) {
  return fullName.trim().split(/\s+/)[0];
}

/** Returns the form in which Latvian addresses a person: `Jānis` becomes `Jāni`, and `Anna` stays. */
export function toLatvianVocative(firstName) {
  return firstName.replace(/[sš]$/, '');
}

/** Returns the upper-case first letters of the first and last word of `fullName`. */
export function getInitials(fullName) {
  const [firstWord, ...otherWords] = fullName.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)].map((word) => word.charAt(0).toUpperCase()).join('');
}
