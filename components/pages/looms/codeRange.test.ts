import { codeRange } from './codeRange';

describe('a range of loom codes', () => {
  it.each([
    ['L08', 'L10', ['L08', 'L09', 'L10']],
    ['L9', 'l10', ['L9', 'L10']],
    ['H2-01', '2', ['H2-01', 'H2-02']],
  ])('runs from %s to %s', (first, last, codes) => {
    expect(codeRange(first, last)).toEqual(codes);
  });

  it.each([
    ['L05', 'L01'],
    ['L01', 'M05'],
    ['LOOM', 'L05'],
    ['L1', 'L999999999'],
  ])('does not run from %s to %s', (first, last) => {
    expect(codeRange(first, last)).toBeNull();
  });
});
