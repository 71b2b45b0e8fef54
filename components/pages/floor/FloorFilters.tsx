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
import { useColumnCount } from '@/components/layout/useColumnCount';
import {
  maxFontScales,
  palette,
  radii,
  sizes,
  spacing,
  statusTones,
  widths,
} from '@/constants/theme';
import { useHalls } from '@/services/floor/hooks';
import { useAppSelector } from '@/services/redux/hooks';

import { selectHallLooms, type FilterProps } from './floorFilter';
import { hallOptions } from './HallChips';

/** One row, with every status's count in view. A second tap on a status shows all again. */
export const FloorFilters = ({ filter, onChange }: FilterProps) => {
  const { t } = useTranslation();
  const halls = useHalls();
  const hasRoomForWords = useColumnCount(widths.column) > 1;
  const counts = useAppSelector(
    (state) => countBy(selectHallLooms(state, filter.hall), ({ status }) => status),
    shallowEqual,
  );

  const renderStatus = (status: LoomStatus) => {
    const checked = status === filter.status;
    const { tint, text } = statusTones[status];
    const color = checked ? palette.onPrimary : text;
    const count = counts[status] ?? 0;
    const label = `${t(`common.status.${status}`)} ${count}`;
    return (
      <Touchable
        key={status}
        role="checkbox"
        aria-label={label}
        aria-checked={checked}
        onDark={checked}
        onPress={() => onChange({ ...filter, status: checked ? null : status })}
        style={[styles.status, { backgroundColor: checked ? text : tint }]}
      >
        <Icon name={statusIcons[status]} size={sizes.iconSmall} color={color} />
        <Text variant="smallStrong" color={color} maxFontSizeMultiplier={maxFontScales.bar}>
          {hasRoomForWords ? label : count}
        </Text>
      </Touchable>
    );
  };

  return (
    <View style={styles.row}>
      {(halls.length > 1 || filter.hall !== null) && (
        <PickerChip
          label={t('floor.filterByHall')}
          options={hallOptions(halls)}
          value={filter.hall}
          onChange={(hall) => onChange({ ...filter, hall })}
        />
      )}
      {loomStatusSchema.options.map(renderStatus)}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  status: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    borderRadius: radii.card,
  },
});
