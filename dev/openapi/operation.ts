import type { ZodObject, ZodType } from 'zod';

/** Who may call. A role includes those above it. */
export type Caller = 'anyone' | 'user' | 'operator' | 'supervisor' | 'manager' | 'gateway';

export interface Operation {
  caller: Caller;
  summary: string;
  query?: ZodObject;
  body?: ZodType;
  /** 200 unless given. */
  status?: number;
  answer?: ZodType;
  /** JSON unless given. */
  mediaType?: string;
}

/** By route, as in "GET /looms/:id". */
export type Operations = Record<string, Operation>;
