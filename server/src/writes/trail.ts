import type { Trail, VoidRequest } from '@weftwatch/domain/contracts/corrections';
import type { Member } from '@weftwatch/domain/contracts/members';
import { LATE_AFTER } from '@weftwatch/domain/limits';

import type { TrailFields } from '../db/models/records';
import type { PersonOf } from '../members/loadPeople';

export const presentTrail = (record: TrailFields, madeAt: Date, personOf: PersonOf): Trail => {
  const { enteredBy, receivedAt, voidedBy, voidedAt, voidNote } = record;
  return {
    enteredBy: enteredBy ? personOf(enteredBy) : null,
    receivedAt: receivedAt.toISOString(),
    late: receivedAt.getTime() - madeAt.getTime() > LATE_AFTER,
    voided:
      voidedBy && voidedAt && voidNote
        ? { by: personOf(voidedBy), at: voidedAt.toISOString(), note: voidNote }
        : null,
  };
};

export const peopleIn = (records: readonly TrailFields[]) =>
  records.flatMap(({ enteredBy, voidedBy }) => [enteredBy, voidedBy]);

export const voidFields = (member: Member, { note }: VoidRequest, at: number) => ({
  voidedBy: member.userId,
  voidedAt: new Date(at),
  voidNote: note,
});
