// Where 0 is in the Arabic, Persian, Devanagari, Bengali, Gujarati, Tamil and full-width digits.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xae6, 0xbe6, 0xff10];

export const toLatinDigits = (text: string) =>
  Array.from(text, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((first) => first <= code && code <= first + 9);
    return zero ? String(code - zero) : character;
  }).join('');
