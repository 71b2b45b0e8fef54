import { z } from 'zod';

import { MAX_ALERT_MINUTES } from '../limits';
import { problem } from '../messages/catalogue';
import { code, cursor, flag, id, instant, name, note, pageOf } from './fields';

/** In the only order in which an alert moves. */
export const alertStates = ['open', 'acknowledged', 'resolved'] as const;
const state = z.enum(alertStates, problem('bad_choice'));

export const alertTypeSchema = z.enum(
  ['stoppage', 'breakdown', 'quality', 'offline'],
  problem('bad_choice'),
);

export const alertSchema = z.object({
  id,
  type: alertTypeSchema,
  loomId: id,
  loomCode: code,
  message: z.string(),
  state,
  /** Rises with each alert raised. */
  position: z.number(),
  createdAt: instant,
  /** When its cause began and ended, which may be long before the alert was raised. */
  startedAt: instant,
  endedAt: instant.nullable(),
  /** Shared by the alerts of one floor stop, or of one outage of a gateway. */
  groupId: id.nullable(),
  stoppageId: id.nullable(),
  /** `null` when it came from a gateway. */
  raisedByName: z.string().nullable(),
  fitterName: z.string().nullable(),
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

/** With who had the loom, what it was weaving and what it is linked to. */
export const alertDetailSchema = alertSchema.extend({
  operatorName: z.string().nullable(),
  styleId: id.nullable(),
  gatewayName: name.nullable(),
});
export type AlertDetail = z.infer<typeof alertDetailSchema>;

export const alertPageSchema = pageOf(alertSchema);

export const alertChangeSchema = z.object({ state });

export const alertsQuerySchema = z.object({
  state: state.optional(),
  type: alertTypeSchema.optional(),
  loomId: id.optional(),
  /** A group then counts as one item of the page, and comes whole. It may come again on a later page. */
  groups: z.literal('whole', problem('bad_choice')).optional(),
  cursor: cursor.optional(),
});
export type AlertsQuery = z.infer<typeof alertsQuerySchema>;

const minutes = z.int(problem('bad_minutes')).min(1).max(MAX_ALERT_MINUTES);

export const alertRulesSchema = z.object({
  stopMinutes: minutes,
  breakdownImmediate: flag,
  offlineMinutes: minutes,
  /** Managers are pushed only about alerts that stay open this long. With `null`, about all at once. */
  escalateMinutes: minutes.nullable(),
});
export type AlertRules = z.infer<typeof alertRulesSchema>;

export const alertRulesChangeSchema = alertRulesSchema.partial();
