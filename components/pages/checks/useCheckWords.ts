import type { Check } from '@weftwatch/domain/contracts/checks';
import { impliedPct } from '@weftwatch/domain/efficiency';
import { mapValues } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { describeAmount } from '@/components/pages/production/countWords';
import { localName } from '@/locales';
import { useStyleName } from '@/services/floor/hooks';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { formatPercent, formatWhole } from '@/utils/numbers';
import { describeDay, joinFacts } from '@/utils/words';

import { describeDensity } from '../looms/density';

export const useCheckWords = () => {
  const { t } = useTranslation();
  const { periodOf, timeOf } = useFactoryTime();

  const styleNameOf = useStyleName();

  return {
    when: (check: Check) =>
      check.run
        ? joinFacts(describeDay(check.run.date), localName(check.run.shiftName))
        : periodOf(check),
    why: (check: Check) =>
      check.counter
        ? t('checks.counterBroke', mapValues(check.counter, formatWhole))
        : t(`checks.why.${check.kind}`, {
            ...(check.beam && {
              style: styleNameOf(check.beam.styleId),
              wanted: describeDensity(check.beam.styleDensity),
              actual: describeDensity(check.beam.loomDensity),
            }),
            period: periodOf(check),
            time: timeOf(check.startAt),
            amount: describeAmount({ picks: check.run?.picks ?? 0 }),
            percent: formatPercent(check.run ? impliedPct(check.run) : null),
          }),
  };
};
