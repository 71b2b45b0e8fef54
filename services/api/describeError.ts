import { refusals } from '@weftwatch/domain/messages/catalogue';

import { i18n, localName } from '@/locales';

import { failureOf, type Failure } from './failure';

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
