import { z } from 'zod';

import { MAX_ALERT_MINUTES } from '../limits';
import { problem } from '../messages/catalogue';
import { code, cursor, flag, id, instant, name, note, pageOf } from './fields';

/** In the only order in which an alert moves. */
export const alertStates = ['open', 'acknowledged', 'resolved'] as const;
const state = z.enum(alertStates, problem('bad_choice'));

export const alertSchema = z.object({
  id,
  type: z.enum(['stoppage', 'breakdown', 'quality', 'offline']),
  loomId: id,
  loomCode: code,
  message: z.string(),
  state,
  /** Rises with each alert raised. */
  position: z.number(),
  createdAt: instant,
  /** The stop reason or the defect type. */
  cause: name.nullable(),
  note,
  /** The cloth that a defect affected. */
  metres: z.number().nullable(),
  ackBy: id.nullable(),
  ackByName: name.nullable(),
  ackAt: instant.nullable(),
  /** `null` on an alert that resolved itself. */
  resolvedByName: name.nullable(),
  resolvedAt: instant.nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertPageSchema = pageOf(alertSchema);

export const alertChangeSchema = z.object({ state });

export const alertsQuerySchema = z.object({ state: state.optional(), cursor: cursor.optional() });
export type AlertsQuery = z.infer<typeof alertsQuerySchema>;

const minutes = z.int(problem('bad_minutes')).min(1).max(MAX_ALERT_MINUTES);

export const alertRulesSchema = z.object({
  stopMinutes: minutes,
  breakdownImmediate: flag,
  offlineMinutes: minutes,
});
export type AlertRules = z.infer<typeof alertRulesSchema>;

export const alertRulesChangeSchema = alertRulesSchema.partial();
