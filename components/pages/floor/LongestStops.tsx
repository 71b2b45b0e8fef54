import { sortBy } from 'es-toolkit';
import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { statusIcons } from '@/components/common/icons';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { spacing, statusTones, tones, widths } from '@/constants/theme';
import { useAppSelector, useNow } from '@/services/redux/hooks';
import { describeDuration, joinFacts } from '@/utils/words';

import { selectHallLooms } from './floorFilter';
import { isStopped, useLoomWords } from './useLoomWords';

const SHOWN = 8;

interface LongestStopsProps {
  hall: string | null;
}

/** The side of the wall board. It keeps the screen lit. */
export const LongestStops = ({ hall }: LongestStopsProps) => {
  const { t } = useTranslation();
  const words = useLoomWords();
  const now = useNow();
  const looms = useAppSelector(
    (state) =>
      sortBy(selectHallLooms(state, hall).filter(isStopped), ['statusSince']).slice(0, SHOWN),
    shallowEqual,
  );
  useKeepAwake();

  return (
    <ScrollView style={styles.side} contentContainerStyle={styles.content}>
      <ListGroup title={t('floor.longestStops')}>
        {looms.map((loom) => (
          <ListRow
            key={loom.id}
            icon={statusIcons[loom.status]}
            iconTone={statusTones[loom.status]}
            title={joinFacts(loom.code, describeDuration(now - Date.parse(loom.statusSince)))}
            subtitle={words.reason(loom) || undefined}
          />
        ))}
        {looms.length === 0 && (
          <ListRow icon="check" iconTone={tones.success} title={t('floor.noneStopped')} />
        )}
      </ListGroup>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  side: { flexGrow: 0, width: widths.boardSide },
  content: { paddingVertical: spacing.md, paddingRight: spacing.lg },
});
