import type { ZodError } from 'zod';

import { refusals, type RefusalCode } from './messages/catalogue';

/** A refusal as the API sends it. `fields` maps a field's path to what is wrong with it. */
export interface RefusalBody {
  code: RefusalCode;
  message: string;
  fields?: Record<string, string>;
}

/** Thrown wherever a rule says no. It rolls the transaction back and becomes the answer. */
export class Refusal extends Error {
  readonly status: number;
  readonly fields?: Record<string, string>;

  constructor(
    readonly code: RefusalCode,
    details: Partial<Omit<RefusalBody, 'code'>> = {},
  ) {
    super(details.message ?? refusals[code].message);
    this.status = refusals[code].status;
    this.fields = details.fields;
  }
}

/** A refusal that a form shows beside one field. */
export const fieldRefusal = (code: RefusalCode, field: string) =>
  new Refusal(code, { fields: { [field]: refusals[code].message } });

export const orNotFound = <T>(record: T | null | undefined): T => {
  if (record === null || record === undefined) throw new Refusal('not_found');
  return record;
};

const MAX_ISSUES_NAMED = 10;

/** What a contract found wrong, as one sentence and field by field. */
export const describeIssues = ({ issues }: ZodError) => {
  const fields: Record<string, string> = {};
  for (const { path, message } of issues.slice(0, MAX_ISSUES_NAMED)) {
    fields[path.join('.') || 'body'] ??= message;
  }
  const message = Object.entries(fields)
    .map(([field, problem]) => `${field}: ${problem}`)
    .join('; ');
  return { message, fields };
};
