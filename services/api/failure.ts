import { refusals } from '@weftwatch/domain/messages/catalogue';
import type { RefusalBody } from '@weftwatch/domain/refusal';

// By its path, since the outbox's benchmark loads this file without the app's alias.
import { i18n, localName } from '../../locales';

/** Why a call failed: the server's refusal, or with status 0 that it was not reached. */
export interface Failure extends Omit<RefusalBody, 'code'> {
  status: number;
  code: RefusalBody['code'] | 'unreachable';
}

export const UNREACHABLE: Failure = {
  status: 0,
  code: 'unreachable',
  message: 'The server cannot be reached',
};

export class ApiError extends Error {
  constructor(readonly failure: Failure) {
    super(failure.message);
  }
}

const isFailure = (value: unknown): value is Failure =>
  typeof value === 'object' && value !== null && 'status' in value && 'code' in value;

/** Our client throws an `ApiError`; RTK Query hands over the bare failure. */
export const failureOf = (error: unknown) => {
  if (error instanceof ApiError) return error.failure;
  return isFailure(error) ? error : null;
};

/** Adds the looms or shifts that a refusal names. */
export const withNames = (sentence: string, failure: Failure | null) =>
  failure?.details?.names
    ? `${sentence}: ${failure.details.names.map(localName).join(', ')}`
    : sentence;

/** What went wrong, in the user's language. */
export const describeError = (error: unknown) => {
  const failure = failureOf(error);
  if (!failure) return i18n.t('connection.phoneFailed');
  if (failure.code === 'unreachable') return i18n.t('connection.unreachable');
  // A newer server may have a code that this app does not.
  return failure.code in refusals
    ? withNames(i18n.t(`refusals.${failure.code}`), failure)
    : failure.message;
};
