import { useNavigation } from '@react-navigation/native';
import { MAX_TO_DO } from '@weftwatch/domain/limits';
import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Loading } from '@/components/common/Loading';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Tag } from '@/components/common/Tag';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { palette, radii, sizes, spacing, tones } from '@/constants/theme';
import { usePlan } from '@/services/redux/hooks';
import { joinFacts } from '@/utils/words';

import { HandoverSheet } from '../brief/HandoverSheet';
import { useToDo } from './useToDo';

const describeCount = (count: number) => (count < MAX_TO_DO ? String(count) : `${MAX_TO_DO - 1}+`);

const Line = ({ icon, label, onPress, isUrgent }: Required<Action> & { isUrgent: boolean }) => (
  <Touchable aria-label={label} onPress={onPress} style={styles.line}>
    <Icon name={icon} color={isUrgent ? palette.primary : palette.muted} />
    <Text
      variant="smallStrong"
      tone={isUrgent ? 'primary' : 'muted'}
      numberOfLines={1}
      style={styles.words}
    >
      {label}
    </Text>
    <Icon name="chevron-right" />
  </Touchable>
);

/** How much waits, and beside it the note that the last shift left. */
export const ToDoLine = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { jobs, isError } = useToDo();
  const note = usePlan()?.handoverNotes.at(-1);
  const [sheet, setSheet] = useState<'jobs' | 'note' | null>(null);
  const total = jobs && sumBy(jobs, ({ count }) => count);

  return (
    <View style={styles.row}>
      <View style={styles.jobs}>
        <Line
          icon="format-list-checks"
          label={joinFacts(t('floor.toDo'), total !== undefined && describeCount(total))}
          isUrgent={!!total}
          onPress={() => setSheet('jobs')}
        />
      </View>
      {note && (
        <View style={styles.note}>
          <Line
            isUrgent
            icon="note-text-outline"
            label={note.text}
            onPress={() => setSheet('note')}
          />
        </View>
      )}

      {sheet === 'note' && <HandoverSheet onClose={() => setSheet(null)} />}
      {sheet === 'jobs' && (
        <Sheet title={t('floor.toDo')} onClose={() => setSheet(null)}>
          {!jobs && !isError && <Loading />}
          {isError && <Notice tone="neutral" message={t('connection.unreachable')} />}
          {total === 0 && <Notice tone="success" message={t('floor.nothingToDo')} />}
          <ListGroup>
            {jobs?.map(({ screen, count, ...row }) => (
              <ListRow
                key={screen}
                {...row}
                right={<Tag label={describeCount(count)} tone={tones.warning} />}
                onPress={() => {
                  setSheet(null);
                  navigate(screen);
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  jobs: { flexGrow: 1 },
  note: { flex: 20 },
  line: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: palette.surface,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
