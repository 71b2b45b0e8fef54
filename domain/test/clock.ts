/** `time('13:50')` is that instant on Monday 11 January 2027, in UTC. */
export const time = (clock, date = '2027-01-11') => Date.parse(`${date}T${clock}Z`);

/** With no end, it is still open. */
export const span = (start, end?) => ({ startAt: time(start), endAt: end ? time(end) : Infinity });
