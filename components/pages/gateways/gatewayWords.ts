import type { Gateway } from '@weftwatch/domain/contracts/gateways';

import { i18n } from '@/locales';

/** The gravest thing that is wrong with a gateway, if anything is. */
export const describeProblem = ({ revoked, silent, lastSeen, problem, doubtfulLooms }: Gateway) => {
  if (revoked) return null;
  if (silent) return i18n.t(lastSeen ? 'gateways.problem.silent' : 'gateways.problem.never');
  if (problem) return i18n.t(`gateways.problem.${problem.kind}`, { minutes: problem.minutes });
  return doubtfulLooms > 0 ? i18n.t('gateways.doubtful', { count: doubtfulLooms }) : null;
};

export const describeLastHeard = ({ lastSeen }: Gateway, whenOf: (at: string) => string) =>
  `${i18n.t('gateways.lastHeard')}: ${lastSeen ? whenOf(lastSeen) : i18n.t('gateways.neverHeard')}`;
