import { compact } from 'es-toolkit';

import type { Alert } from '../contracts/alerts';
import type { Language } from '../contracts/members';
import type { Summary } from '../contracts/reports';
import { translateStarter } from '../starterLists';

// Here rather than in the app's locales, because the server words pushes with them too.

interface Wording {
  one: Record<Alert['type'], (loomCode: string) => string>;
  many: Record<Alert['type'] | 'mixed', (count: number) => string>;
  noReason: string;
  noSignal: string;
  brief: (shift: string) => string;
  metres: string;
}

const wordings: Record<Language, Wording> = {
  en: {
    one: {
      stoppage: (code) => `${code} stopped`,
      breakdown: (code) => `Breakdown on ${code}`,
      quality: (code) => `Quality issue on ${code}`,
      offline: (code) => `${code} offline`,
    },
    many: {
      stoppage: (count) => `${count} looms stopped`,
      breakdown: (count) => `${count} looms broken down`,
      quality: (count) => `${count} quality issues`,
      offline: (count) => `${count} looms offline`,
      mixed: (count) => `${count} new alerts`,
    },
    noReason: 'No reason given yet',
    noSignal: 'No readings from its gateway',
    brief: (shift) => `Shift brief: ${shift}`,
    metres: 'm',
  },
  hi: {
    one: {
      stoppage: (code) => `${code} रुका है`,
      breakdown: (code) => `${code} में खराबी`,
      quality: (code) => `${code} पर क्वालिटी की समस्या`,
      offline: (code) => `${code} ऑफ़लाइन`,
    },
    many: {
      stoppage: (count) => `${count} लूम रुके हैं`,
      breakdown: (count) => `${count} लूम में खराबी`,
      quality: (count) => `क्वालिटी की ${count} समस्याएँ`,
      offline: (count) => `${count} लूम ऑफ़लाइन`,
      mixed: (count) => `${count} नए अलर्ट`,
    },
    noReason: 'अभी कारण नहीं दिया गया',
    noSignal: 'गेटवे से रीडिंग नहीं आ रही',
    brief: (shift) => `शिफ़्ट का सार: ${shift}`,
    metres: 'मी',
  },
  gu: {
    one: {
      stoppage: (code) => `${code} બંધ છે`,
      breakdown: (code) => `${code} માં ખરાબી`,
      quality: (code) => `${code} પર ક્વોલિટીની સમસ્યા`,
      offline: (code) => `${code} ઑફલાઇન`,
    },
    many: {
      stoppage: (count) => `${count} લૂમ બંધ છે`,
      breakdown: (count) => `${count} લૂમમાં ખરાબી`,
      quality: (count) => `ક્વોલિટીની ${count} સમસ્યાઓ`,
      offline: (count) => `${count} લૂમ ઑફલાઇન`,
      mixed: (count) => `${count} નવા એલર્ટ`,
    },
    noReason: 'હજી કારણ આપ્યું નથી',
    noSignal: 'ગેટવે પરથી રીડિંગ આવતું નથી',
    brief: (shift) => `પાળીનો સાર: ${shift}`,
    metres: 'મી',
  },
};

const CODES_IN_A_PUSH = 8;

type Subject = Pick<Alert, 'type' | 'loomCode' | 'cause'>;

export const describeAlert = (language: Language, { type, loomCode, cause }: Subject) => {
  const { one, noReason, noSignal } = wordings[language];
  return {
    title: one[type](loomCode),
    body: translateStarter(language, cause ?? (type === 'offline' ? noSignal : noReason)),
  };
};

export const describeAlerts = (language: Language, alerts: readonly Subject[]) => {
  const [type = 'mixed', otherType] = new Set(alerts.map((alert) => alert.type));
  const codes = [...new Set(alerts.map((alert) => alert.loomCode))];
  const looms =
    codes.slice(0, CODES_IN_A_PUSH).join(', ') + (codes.length > CODES_IN_A_PUSH ? '…' : '');
  const [cause, ...otherCauses] = new Set(alerts.map((alert) => alert.cause));
  return {
    title: wordings[language].many[otherType ? 'mixed' : type](alerts.length),
    body:
      cause && otherCauses.length === 0 ? `${translateStarter(language, cause)}: ${looms}` : looms,
  };
};

export const describeBrief = (
  language: Language,
  shiftName: string,
  { metres, efficiencyPct }: Summary,
) => ({
  title: wordings[language].brief(translateStarter(language, shiftName)),
  body: compact([
    `${Math.round(metres)} ${wordings[language].metres}`,
    efficiencyPct !== null && `${efficiencyPct.toFixed(1)}%`,
  ]).join(' · '),
});
