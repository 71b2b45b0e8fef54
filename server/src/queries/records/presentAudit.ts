import type * as Api from '@weftwatch/domain/contracts/types';
import { LATE_AFTER } from '@weftwatch/domain/limits';

import type { Context } from '../../db/context';
import type { Stoppage } from '../../db/models/Stoppage';
import { loadNames, presentPerson, type Names } from '../accounts/loadNames';

type AuditFields = Pick<
  Stoppage,
  'enteredBy' | 'receivedAt' | 'voidedBy' | 'voidedAt' | 'voidNote' | 'replacedBy'
>;

/** The names of whoever entered or voided these records. */
export const loadAuditNames = (
  context: Context,
  records: readonly Pick<AuditFields, 'enteredBy' | 'voidedBy'>[],
) =>
  loadNames(
    context,
    records.flatMap(({ enteredBy, voidedBy }) => [enteredBy, voidedBy]),
  );

export const presentAudit = (record: AuditFields, madeAt: Date, names: Names): Api.Audit => {
  const { enteredBy, receivedAt, voidedBy, voidedAt, voidNote, replacedBy } = record;
  return {
    enteredBy: enteredBy ? presentPerson(names, enteredBy) : null,
    receivedAt: receivedAt.toISOString(),
    late: receivedAt.getTime() - madeAt.getTime() > LATE_AFTER,
    voided:
      voidedBy && voidedAt
        ? {
            by: presentPerson(names, voidedBy),
            at: voidedAt.toISOString(),
            note: voidNote ?? '',
            replacedBy,
          }
        : null,
  };
};
