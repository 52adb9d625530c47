const CHECK_DIGIT_WEIGHTS = [1, 6, 3, 7, 9, 10, 5, 8, 4, 2];

/** Creates an old-format personal code for a birth date (`YYYY-MM-DD`) in the 2000s. */
export function createPersonalCode(birthDate) {
  const [year, month, day] = birthDate.split('-');
  const digits = `${day}${month}${year.slice(2)}2500`;
  const weightedSum = CHECK_DIGIT_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(digits[index]),
    0,
  );
  return `${digits.slice(0, 6)}-${digits.slice(6)}${((1101 - weightedSum) % 11) % 10}`;
}

/** Creates a citizen who reached `age` half a year ago. */
function createCitizen(fullName, age) {
  const birthDate = new Date();
  birthDate.setUTCMonth(birthDate.getUTCMonth() - age * 12 - 6);
  return {
    personal_code: createPersonalCode(birthDate.toISOString().slice(0, 10)),
    full_name: fullName,
    citizenship: 'LV',
  };
}

export const ADULT = {
  personal_code: '290200-20017',
  full_name: 'Anna Bērziņa',
  citizenship: 'LV',
};
export const OTHER_ADULT = createCitizen('Jānis Ozols', 20);
export const AGED_17 = createCitizen('Elza Kalniņa', 17);
export const AGED_15 = createCitizen('Roberts Liepa', 15);
/** A new-format code holds no birth date, so this person affirms both age and citizenship. */
export const NEW_FORMAT_CODE_HOLDER = { personal_code: '320000-12340', full_name: 'Līga Krūmiņa' };
export const MODERATOR = { personal_code: '150385-12346', full_name: 'Ilze Kalniņa' };
