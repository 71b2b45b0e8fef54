import type { NewRotation, Rotation } from '../contracts/crew';
import type { AssignmentRecord } from '../operatorPeriods';
import { addToDate, countDates } from '../time';

/** The last date of a repeating assignment that nothing follows. */
export const FOR_GOOD = '9999-12-31';

/** The first swap after a date. */
export const nextSwapAfter = ({ from, everyDays }: Omit<NewRotation, 'shiftIds'>, date: string) =>
  date < from ? from : addToDate(from, Math.ceil(countDates(from, date) / everyDays) * everyDays);

/** The shift whose crew takes over each of these shifts. */
export const previousShiftOf = (shiftIds: readonly string[], shiftId: string) =>
  shiftIds.at(shiftIds.indexOf(shiftId) - 1);

/** A repeating assignment that someone made for that very date wins over the swap. */
const swapOn = (
  date: string,
  shiftIds: string[],
  operatorIds: ReadonlySet<string | null>,
  before: AssignmentRecord[],
) => {
  let after = before;
  for (const shiftId of shiftIds) {
    const repeatingOn = (day: string, ofShift?: string) =>
      before.find(
        (one) => one.repeats && one.shiftId === ofShift && one.date <= day && day <= one.lastDate,
      );
    const leaving = repeatingOn(date, shiftId);
    const coming = repeatingOn(addToDate(date, -1), previousShiftOf(shiftIds, shiftId));
    const operatorId = coming && operatorIds.has(coming.operatorId) ? coming.operatorId : null;
    const model = leaving ?? coming;
    if (!model || leaving?.date === date || operatorId === (leaving?.operatorId ?? null)) continue;

    const [nextDate] = before
      .filter((one) => one.repeats && one.shiftId === shiftId && one.date > date)
      .map((one) => one.date)
      .sort();
    after = [
      ...after.map((one) => (one === leaving ? { ...one, lastDate: addToDate(date, -1) } : one)),
      {
        ...model,
        shiftId,
        operatorId,
        date,
        lastDate: nextDate ? addToDate(nextDate, -1) : FOR_GOOD,
        isUnstored: true,
      },
    ];
  }
  return after;
};

/**
 * One loom's assignments once the rotation's swaps up to a date have happened.
 * Only those who are still operators move on.
 */
export const rotateUntil = (
  lastDate: string,
  rotation: Rotation,
  operatorIds: ReadonlySet<string | null>,
  stored: AssignmentRecord[],
) => {
  let assignments = stored;
  for (let date = rotation.nextDate; date <= lastDate; date = nextSwapAfter(rotation, date)) {
    assignments = swapOn(date, rotation.shiftIds, operatorIds, assignments);
  }
  return assignments;
};
