import type { Check } from '@weftwatch/domain/contracts/checks';
import { impliedPct } from '@weftwatch/domain/efficiency';
import { mapValues } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { localName } from '@/locales';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { formatPercent, formatWhole } from '@/utils/numbers';
import { describeDay, joinFacts } from '@/utils/words';

import { describeAmount } from '../production/amounts';

export const useCheckWords = () => {
  const { t } = useTranslation();
  const { periodOf, timeOf } = useFactoryTime();

  return {
    when: (check: Check) =>
      check.run
        ? joinFacts(describeDay(check.run.date), localName(check.run.shiftName))
        : periodOf(check),
    why: (check: Check) =>
      check.counter
        ? t('checks.counterBroke', mapValues(check.counter, formatWhole))
        : t(`checks.why.${check.kind}`, {
            period: periodOf(check),
            time: timeOf(check.startAt),
            amount: describeAmount({ picks: check.run?.picks ?? 0 }),
            percent: formatPercent(check.run ? impliedPct(check.run) : null),
          }),
  };
};
