import { translateProblem } from '@/locales';

import type { FieldWords } from './Field';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** A field's hint, or in its place what is wrong. */
export const FieldNote = ({ label, hint, error }: FieldWords) => {
  const problem = error ? translateProblem(error) : undefined;
  useAnnouncement(problem && `${label}: ${problem}`);
  return (
    <Text variant="caption" tone={problem ? 'error' : 'muted'} role={problem ? 'alert' : undefined}>
      {problem ?? hint}
    </Text>
  );
};
