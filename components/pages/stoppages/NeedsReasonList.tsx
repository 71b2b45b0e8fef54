import type { Stoppage } from '@weftwatch/domain/contracts/stoppages';
import { REASON_WANTED_MINUTES } from '@weftwatch/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Segments } from '@/components/common/Segments';
import { Touchable } from '@/components/common/Touchable';
import { PagedList } from '@/components/layout/PagedList';
import { Toolbar } from '@/components/layout/Toolbar';
import { palette, sizes, spacing } from '@/constants/theme';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useAppSelector, useNow } from '@/services/redux/hooks';
import { describeLength, joinFacts } from '@/utils/words';

import { ReasonSheet } from './ReasonSheet';
import { useStoppagesInfiniteQuery } from './services/api';

export const NeedsReasonList = () => {
  const { t } = useTranslation();
  const { periodOf } = useFactoryTime();
  const now = useNow();
  const [minMinutes, setMinMinutes] = useState(REASON_WANTED_MINUTES);
  const query = useStoppagesInfiniteQuery({ unassigned: true, minMinutes });
  const queued = useAppSelector((state) => state.outbox);
  const [ticked, setTicked] = useState<Stoppage[]>([]);
  const [asked, setAsked] = useState<Stoppage[]>([]);
  // An answered row leaves at once, without waiting for the list to be fetched again.
  const [answeredIds, setAnsweredIds] = useState(() =>
    queued
      .filter(({ kind, refusal }) => kind === 'reason' && !refusal)
      .map(({ targetId }) => targetId),
  );
  const [first, ...others] = asked;

  const renderRow = (stoppage: Stoppage) => {
    const checked = ticked.some(({ id }) => id === stoppage.id);
    const tick = () =>
      setTicked(checked ? ticked.filter(({ id }) => id !== stoppage.id) : [...ticked, stoppage]);
    return (
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label={t('stoppages.tick', { code: stoppage.loomCode })}
          aria-checked={checked}
          onPress={tick}
          style={styles.tick}
        >
          <Icon
            name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={sizes.iconLarge}
            color={palette.primary}
          />
        </Touchable>
        <View style={styles.rest}>
          <ListRow
            title={stoppage.loomCode}
            subtitle={joinFacts(
              periodOf(stoppage),
              stoppage.kind === 'breakdown' && t('stoppages.kind.breakdown'),
            )}
            value={describeLength(stoppage, now)}
            onPress={ticked.length > 0 ? tick : () => setAsked([stoppage])}
          />
        </View>
      </View>
    );
  };

  return (
    <>
      <Toolbar>
        <Segments
          label={t('stoppages.needsReason')}
          options={[
            {
              value: REASON_WANTED_MINUTES,
              label: t('stoppages.atLeast', { minutes: REASON_WANTED_MINUTES }),
            },
            { value: 0, label: t('floor.all') },
          ]}
          value={minMinutes}
          onChange={setMinMinutes}
        />
      </Toolbar>
      <PagedList
        query={query}
        isShown={({ id }) => !answeredIds.includes(id)}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="check-all"
            title={t(minMinutes > 0 ? 'stoppages.longExplained' : 'stoppages.allExplained')}
            message={t('stoppages.allExplainedHint')}
          />
        }
      />
      {ticked.length > 0 && (
        <Button
          size="glove"
          label={t('stoppages.oneReasonFor', { count: ticked.length })}
          onPress={() => setAsked(ticked)}
          style={styles.give}
        />
      )}
      {first && (
        <ReasonSheet
          stoppage={first}
          others={others}
          subtitle={
            others.length > 0
              ? t('units.stoppages', { count: asked.length })
              : joinFacts(first.loomCode, periodOf(first))
          }
          onGiven={() => {
            setAnsweredIds([...answeredIds, ...asked.map(({ id }) => id)]);
            setTicked([]);
          }}
          onClose={() => setAsked([])}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tick: { alignItems: 'center', justifyContent: 'center', width: sizes.glove },
  rest: { flex: 1 },
  give: { margin: spacing.lg },
});
