import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { FieldNote } from './FieldNote';
import { Text } from './Text';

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
export const Field = ({ counter, children, ...words }: FieldProps) => (
  <View style={styles.field}>
    <Text variant="smallStrong">{words.label}</Text>
    {children}
    {!!(words.error || words.hint || counter) && (
      <View style={styles.notes}>
        <View style={styles.note}>
          <FieldNote {...words} />
        </View>
        {!!counter && (
          <Text variant="caption" tone="muted">
            {counter}
          </Text>
        )}
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  notes: { flexDirection: 'row', gap: spacing.md },
  note: { flex: 1 },
});
