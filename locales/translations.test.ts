import { flattenObject, mapValues } from 'es-toolkit';

import { en } from './en';
import { translations } from './translations';

const partsOf = (translation, pattern) =>
  mapValues(flattenObject(translation), (text) => (text.match(pattern) ?? []).sort());

describe.each(['hi', 'gu'])('the language %s', (language) => {
  it('fills in the same values as English', () => {
    const placeholders = /{{.+?}}/g;

    expect(partsOf(translations[language], placeholders)).toEqual(partsOf(en, placeholders));
  });

  it('states the same limits as English', () => {
    const limitsOf = ({ problems, refusals }) => partsOf({ problems, refusals }, /\d+/g);

    expect(limitsOf(translations[language])).toEqual(limitsOf(en));
  });
});
