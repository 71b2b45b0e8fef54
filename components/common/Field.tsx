import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { translateProblem } from '@/locales';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldWords {
  label: string;
  hint?: string;
  /** Takes the hint's place. A sentence from the catalogue is translated. */
  error?: string;
}

interface FieldProps extends FieldWords {
  counter?: string;
  children: ReactNode;
}

/** The label above any control in a form, and its hint or error below. */
export const Field = ({ label, hint, error, counter, children }: FieldProps) => {
  const problem = error ? translateProblem(error) : undefined;
  const note = problem ?? hint;
  useAnnouncement(problem && `${label}: ${problem}`);

  return (
    <View style={styles.field}>
      <Text variant="smallStrong">{label}</Text>
      {children}
      {!!(note || counter) && (
        <View style={styles.notes}>
          <Text
            variant="caption"
            tone={problem ? 'error' : 'muted'}
            role={problem ? 'alert' : undefined}
            style={styles.note}
          >
            {note}
          </Text>
          {!!counter && (
            <Text variant="caption" tone="muted">
              {counter}
            </Text>
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  notes: { flexDirection: 'row', gap: spacing.md },
  note: { flex: 1 },
});
