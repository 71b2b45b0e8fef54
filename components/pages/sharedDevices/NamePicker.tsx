import type { CrewMember } from '@weftwatch/domain/contracts/crew';
import { COUNT_GRACE } from '@weftwatch/domain/limits';
import { nameKey } from '@weftwatch/domain/names';
import { overlap, parseSpan } from '@weftwatch/domain/spans';
import { HOUR } from '@weftwatch/domain/time';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { SearchField } from '@/components/common/SearchField';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useColumnCount } from '@/components/common/useColumnCount';
import { palette, radii, shadows, sizes, spacing, widths } from '@/constants/theme';

import { useUnsentByAuthor } from '../outbox/useUnsentByAuthor';

// A large mill's other shifts are found by searching.
const MOST_OTHERS_SHOWN = 60;
const MOST_WITHOUT_SEARCH = 24;

interface NamePickerProps {
  operators: CrewMember[];
  now: number;
  onChoose: (userId: string) => void;
}

/** This shift's names come first. Around the bell, that is both crews. */
export const NamePicker = ({ operators, now, onChoose }: NamePickerProps) => {
  const { t } = useTranslation();
  const unsent = useUnsentByAuthor();
  const columns = Math.min(4, useColumnCount(widths.tile));
  const [query, setQuery] = useState('');

  const [onShift, others] = partition(
    operators.filter(({ name }) => nameKey(name).includes(nameKey(query))),
    ({ works }) =>
      works.some(
        (span) =>
          overlap(parseSpan(span), { startAt: now - COUNT_GRACE, endAt: now + HOUR / 2 }) > 0,
      ),
  );

  const renderGroup = (title: string, group: CrewMember[]) =>
    group.length > 0 && (
      <View>
        <Text variant="smallStrong" tone="muted" role="heading">
          {title}
        </Text>
        <View style={styles.grid}>
          {group.map(({ userId, name }) => (
            <View key={userId} style={[styles.cell, { width: `${100 / columns}%` }]}>
              <Touchable
                haptic
                aria-label={name}
                accessibilityHint={unsent[userId]?.summary}
                onPress={() => onChoose(userId)}
                style={styles.name}
              >
                <Text variant="bodyStrong">{name}</Text>
                {unsent[userId] && (
                  <Text variant="caption" tone={unsent[userId].needsAuthor ? 'error' : 'muted'}>
                    {unsent[userId].summary}
                  </Text>
                )}
              </Touchable>
            </View>
          ))}
        </View>
      </View>
    );

  if (operators.length === 0)
    return (
      <EmptyState
        icon="account-group-outline"
        title={t('devices.noNames')}
        message={t('assignments.noOperators')}
      />
    );
  return (
    <>
      {operators.length > MOST_WITHOUT_SEARCH && (
        <SearchField value={query} onChangeText={setQuery} />
      )}
      {renderGroup(t('loom.thisShift'), onShift)}
      {renderGroup(
        t(onShift.length > 0 ? 'devices.otherShifts' : 'reports.operators'),
        others.slice(0, MOST_OTHERS_SHOWN),
      )}
      {onShift.length + others.length === 0 && (
        <EmptyState
          icon="magnify"
          title={t('common.noMatches')}
          message={t('common.noMatchesHint')}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
  name: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.glove,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: palette.surface,
    boxShadow: shadows.card,
  },
});
