import { loomStatusSchema, type LoomStatus } from '@weftwatch/domain/contracts/looms';
import { countBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Icon } from '@/components/common/Icon';
import { statusIcons } from '@/components/common/icons';
import { PickerChip } from '@/components/common/PickerChip';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useIsWide } from '@/components/common/useColumnCount';
import { maxFontScales, palette, radii, sizes, spacing, statusTones } from '@/constants/theme';
import { useHalls } from '@/services/floor/hooks';
import { useAppSelector, usePlan } from '@/services/redux/hooks';

import { selectHallLooms, type FilterProps } from './floorFilter';
import { hallOptions } from './HallChips';

/** One row, with every status's count in view. A second tap on a status shows all again. */
export const FloorFilters = ({ filter, onChange }: FilterProps) => {
  const { t } = useTranslation();
  const halls = useHalls();
  const hasGateways = usePlan()?.hasGateways;
  const statuses = loomStatusSchema.options.filter((status) => hasGateways || status !== 'offline');
  const hasHalls = halls.length > 1 || filter.hall !== null;
  const hasRoomForWords = useIsWide() || !(hasHalls || hasGateways);
  const counts = useAppSelector(
    (state) => countBy(selectHallLooms(state, filter.hall), ({ status }) => status),
    shallowEqual,
  );

  const renderStatus = (status: LoomStatus) => {
    const checked = status === filter.status;
    const { tint, text } = statusTones[status];
    const color = checked ? palette.onPrimary : text;
    const count = counts[status] ?? 0;
    const word = t(`common.status.${status}`);
    return (
      <Touchable
        key={status}
        role="checkbox"
        aria-label={`${word} ${count}`}
        aria-checked={checked}
        onDark={checked}
        onPress={() => onChange({ ...filter, status: checked ? null : status })}
        style={[styles.status, { backgroundColor: checked ? text : tint }]}
      >
        <View style={styles.count}>
          <Icon name={statusIcons[status]} size={sizes.iconSmall} color={color} />
          <Text variant="smallStrong" color={color} maxFontSizeMultiplier={maxFontScales.bar}>
            {count}
          </Text>
        </View>
        {hasRoomForWords && (
          <Text variant="caption" color={color} maxFontSizeMultiplier={maxFontScales.bar}>
            {word}
          </Text>
        )}
      </Touchable>
    );
  };

  return (
    <View style={styles.row}>
      {hasHalls && (
        <PickerChip
          label={t('floor.filterByHall')}
          options={hallOptions(halls)}
          value={filter.hall}
          onChange={(hall) => onChange({ ...filter, hall })}
        />
      )}
      {statuses.map(renderStatus)}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    borderRadius: radii.card,
  },
});
