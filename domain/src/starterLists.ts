import type { Language } from './contracts/members';

// The usual lists of a weaving mill. The Hindi and Gujarati are model-translated.

// The commonest come first, where they need no scrolling.
export const starterReasons = {
  warpBreak: { en: 'Warp break', hi: 'ताना टूटा', gu: 'તાણો તૂટ્યો' },
  weftBreak: { en: 'Weft break', hi: 'बाना टूटा', gu: 'વાણો તૂટ્યો' },
  selvedge: { en: 'Selvedge or leno', hi: 'किनारी या लेनो', gu: 'કિનારી કે લેનો' },
  beamChange: { en: 'Beam change', hi: 'बीम बदलना', gu: 'બીમ બદલવો' },
  noWeft: { en: 'Waiting for weft', hi: 'बाने का इंतज़ार', gu: 'વાણાની રાહ' },
  cleaning: { en: 'Cleaning or doffing', hi: 'सफ़ाई या थान उतारना', gu: 'સફાઈ કે તાકો ઉતારવો' },
  mechanical: { en: 'Mechanical fault', hi: 'मशीनी खराबी', gu: 'મશીનની ખરાબી' },
  electrical: { en: 'Electrical fault', hi: 'बिजली की खराबी', gu: 'વીજળીની ખરાબી' },
  powerCut: { en: 'Power cut', hi: 'बिजली कटौती', gu: 'વીજકાપ' },
  other: { en: 'Other', hi: 'अन्य', gu: 'અન્ય' },
};

export const starterBreakdowns = [starterReasons.mechanical, starterReasons.electrical];

export const starterDefects = {
  missingEnd: { en: 'Missing end', hi: 'छूटा तार', gu: 'ખૂટતો તાર' },
  brokenPick: { en: 'Broken pick', hi: 'टूटा पिक', gu: 'તૂટેલો પિક' },
  doublePick: { en: 'Double pick', hi: 'डबल पिक', gu: 'ડબલ પિક' },
  float: { en: 'Float', hi: 'जाला (फ़्लोट)', gu: 'જાળું (ફ્લોટ)' },
  startingMark: { en: 'Starting mark', hi: 'स्टार्टिंग मार्क', gu: 'સ્ટાર્ટિંગ માર્ક' },
  reedMark: { en: 'Reed mark', hi: 'कंघी का निशान', gu: 'ફણીનું નિશાન' },
  slub: { en: 'Slub', hi: 'स्लब', gu: 'સ્લબ' },
  oilStain: { en: 'Oil stain', hi: 'तेल का दाग', gu: 'તેલનો ડાઘ' },
  hole: { en: 'Hole', hi: 'छेद', gu: 'કાણું' },
  badSelvedge: { en: 'Bad selvedge', hi: 'खराब किनारी', gu: 'ખરાબ કિનારી' },
};

const shiftNames = {
  day: { en: 'Day', hi: 'दिन', gu: 'દિવસ' },
  morning: { en: 'Morning', hi: 'सुबह', gu: 'સવાર' },
  evening: { en: 'Evening', hi: 'शाम', gu: 'સાંજ' },
  night: { en: 'Night', hi: 'रात', gu: 'રાત' },
};

export const starterShifts = {
  twoShifts: [
    { names: shiftNames.day, start: '08:00', end: '20:00' },
    { names: shiftNames.night, start: '20:00', end: '08:00' },
  ],
  threeShifts: [
    { names: shiftNames.morning, start: '06:00', end: '14:00' },
    { names: shiftNames.evening, start: '14:00', end: '22:00' },
    { names: shiftNames.night, start: '22:00', end: '06:00' },
  ],
};

const byName = new Map(
  Object.entries({ ...starterReasons, ...starterDefects, ...shiftNames }).flatMap(([key, names]) =>
    Object.values(names).map((name) => [name, { key, names }] as const),
  ),
);

/** The same for a starter's name in any language. Any other name has none. */
export const starterKeyOf = (name: string) => byName.get(name)?.key;

/** A starter's name is translated for each reader, until a manager changes it. */
export const translateStarter = (language: Language, name: string) =>
  byName.get(name)?.names[language] ?? name;
