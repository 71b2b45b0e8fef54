import { codeKey } from '@weftwatch/domain/loomCodes';
import { nameKey } from '@weftwatch/domain/names';
import { namingRefusal } from '@weftwatch/domain/refusal';

import type { Connection } from '../../db/context';
import { Member } from '../../db/models/Member';

// Call these with the factory locked.

type InFactory = Connection & { factory: { id: string } };

const loadStaff = ({ factory, transaction }: InFactory) =>
  Member.findAll({
    where: { factoryId: factory.id },
    attributes: ['factoryId', 'userId', 'name', 'staffNumber', 'shownName'],
    transaction,
  });

/** Returns a function that hands out the lowest numbers that are neither in use nor `reserved`. */
export const freeStaffNumbers = async (context: InFactory, reserved: string[] = []) => {
  const taken = new Set((await loadStaff(context)).map(({ staffNumber }) => codeKey(staffNumber)));
  for (const number of reserved) {
    if (taken.has(codeKey(number)))
      throw namingRefusal('duplicate_staff_number', [number], 'staffNumber');
    taken.add(codeKey(number));
  }

  let last = 0;
  return () => {
    do last += 1;
    while (taken.has(String(last)));
    return String(last);
  };
};

/** Call it after any change to a name or a staff number. */
export const tellNamesakesApart = async (context: InFactory) => {
  const staff = await loadStaff(context);
  const counts = new Map<string, number>();
  for (const { name } of staff) counts.set(nameKey(name), (counts.get(nameKey(name)) ?? 0) + 1);

  for (const member of staff) {
    const { name, staffNumber } = member;
    const shownName = counts.get(nameKey(name)) === 1 ? name : `${name} (${staffNumber})`;
    if (shownName !== member.shownName)
      await member.update({ shownName }, { transaction: context.transaction });
  }
};
