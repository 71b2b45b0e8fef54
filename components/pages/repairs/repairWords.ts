import type { RepairFigures } from '@weftwatch/domain/contracts/reports';
import type { Stoppage } from '@weftwatch/domain/contracts/stoppages';
import { MINUTE } from '@weftwatch/domain/time';

import { i18n } from '@/locales';
import { describeDuration, joinFacts } from '@/utils/words';

export const describeRepairTimes = ({
  minutesToCome,
  minutesToRepair,
}: Omit<RepairFigures, 'breakdowns'>) =>
  joinFacts(
    minutesToCome !== null &&
      i18n.t('repairs.cameIn', { duration: describeDuration(minutesToCome * MINUTE) }),
    minutesToRepair !== null &&
      i18n.t('repairs.repairedIn', { duration: describeDuration(minutesToRepair * MINUTE) }),
  );

const minutesBetween = (from: string, to?: string | null) =>
  to ? (Date.parse(to) - Date.parse(from)) / MINUTE : null;

/** Who came to a breakdown, how soon, and what they did. */
export const describeRepair = ({ repair, breakdownAt, endAt }: Stoppage) =>
  repair &&
  breakdownAt &&
  joinFacts(
    (repair.repaired ?? repair.taken)?.by.name,
    describeRepairTimes({
      minutesToCome: minutesBetween(breakdownAt, repair.taken?.at),
      minutesToRepair: minutesBetween(repair.taken?.at ?? breakdownAt, endAt),
    }),
    repair.part,
    repair.note,
  );
