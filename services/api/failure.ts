import type { RefusalBody } from '@weftwatch/domain/refusal';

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
