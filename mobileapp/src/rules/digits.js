// The code point of zero in Arabic-Indic, Persian, Devanagari, Bengali and full-width digits.
const ZEROS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];

// Arabic's decimal separator, thousands separator and comma.
const SEPARATORS = { "\u066b": ".", "\u066c": ",", "\u060c": "," };

function toPlain(character) {
  const code = character.codePointAt(0);
  const zero = ZEROS.find((first) => code >= first && code <= first + 9);
  return zero ? String(code - zero) : (SEPARATORS[character] ?? character);
}

/** A number pad types the digits and separators of the phone's language. Other text is kept. */
export const toPlainDigits = (text) => Array.from(text, toPlain).join("");
