import type { ZodError } from 'zod';

import {
  isProblemCode,
  problems,
  refusals,
  type ProblemCode,
  type RefusalCode,
} from './messages/catalogue';

/** What some refusals add, so that their author can choose what to do. */
export interface RefusalDetails {
  /** `loom_already_stopped`: the stoppage that was under way. */
  stoppage?: { id: string; startAt: string; endAt: string | null; isBreakdown: boolean };
  /** `already_counted`: the run's picks, and the counts behind them. */
  picks?: number;
  counts?: { id: string; name: string; picks: number; at: string }[];
  /** The shift or the looms that are in the way. */
  names?: string[];
}

/** A refusal as the API sends it. */
export interface RefusalBody {
  code: RefusalCode;
  message: string;
  /** By each field's path, what is wrong with it, in English. */
  fields?: Record<string, string>;
  /** The same as codes, by which the app translates. */
  fieldCodes?: Record<string, ProblemCode | RefusalCode>;
  details?: RefusalDetails;
}

/** Thrown wherever a rule says no. It rolls the transaction back and becomes the answer. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(
    readonly code: RefusalCode,
    more: Partial<Omit<RefusalBody, 'code'>> = {},
  ) {
    super(more.message ?? refusals[code].message);
    this.status = refusals[code].status;
    this.body = { code, message: this.message, ...more };
  }
}

/** A refusal that a form shows beside one field. */
export const fieldRefusal = (code: RefusalCode, field: string) =>
  new Refusal(code, { fields: { [field]: refusals[code].message }, fieldCodes: { [field]: code } });

/** A refusal that names what is in the way. */
export const namingRefusal = (code: RefusalCode, names: string[], field?: string) =>
  new Refusal(code, {
    ...(field && fieldRefusal(code, field).body),
    message: `${refusals[code].message}: ${names.join(', ')}`,
    details: { names },
  });

export const orNotFound = <T>(record: T | null | undefined): T => {
  if (record === null || record === undefined) throw new Refusal('not_found');
  return record;
};

const MAX_ISSUES_NAMED = 10;

/** What a contract found wrong, as one sentence and field by field. */
export const describeIssues = ({ issues }: ZodError) => {
  const fields: Record<string, string> = {};
  const fieldCodes: RefusalBody['fieldCodes'] = {};
  for (const { path, message } of issues.slice(0, MAX_ISSUES_NAMED)) {
    const field = path.join('.') || 'body';
    // Where a contract names no problem, the message is zod's own sentence.
    fields[field] ??= isProblemCode(message) ? problems[message] : message;
    fieldCodes[field] ??= isProblemCode(message) ? message : 'invalid_input';
  }
  const message = Object.entries(fields)
    .map(([field, sentence]) => `${field}: ${sentence}`)
    .join('; ');
  return { message, fields, fieldCodes };
};
