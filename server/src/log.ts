import { pino, type DestinationStream, type LevelWithSilent } from 'pino';

// Database errors carry their query's values, which can be secrets. Only these three are kept.
const err = (error: unknown) =>
  error instanceof Error ? { type: error.name, message: error.message, stack: error.stack } : error;

export const createLog = (level: LevelWithSilent, destination?: DestinationStream) =>
  pino({ level, serializers: { err } }, destination);
