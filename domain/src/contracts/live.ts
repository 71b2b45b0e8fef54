import { z } from 'zod';

import type { Alert } from './alerts';
import type { Tile } from './floor';

export const liveAuthSchema = z.object({ type: z.literal('auth'), accessToken: z.string() });

export type LiveMessage =
  | { type: 'ready' }
  | { type: 'looms'; looms: Tile[] }
  | { type: 'alerts'; alerts: Alert[] }
  | { type: 'heartbeat' }
  | { type: 'resync' };

export const HEARTBEAT_MS = 10_000;

/** The close code for a socket whose token is no longer good. */
export const CLOSE_UNAUTHORISED = 4401;
