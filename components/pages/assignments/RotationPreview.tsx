import type { NewRotation } from '@weftwatch/domain/contracts/crew';
import type { Shift } from '@weftwatch/domain/contracts/shifts';
import { orNotFound } from '@weftwatch/domain/refusal';
import { previousShiftOf } from '@weftwatch/domain/schedule/rotation';
import { addToDate } from '@weftwatch/domain/time';
import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Pair } from '@/components/common/Pair';
import { localName } from '@/locales';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { describeDay } from '@/utils/words';

import { describeWeekday } from '../shifts/weekdays';
import { useAssignmentsQuery } from './services/api';

const NAMES_SHOWN = 4;

const Move = ({ from, to }: { from: Shift; to: Shift }) => {
  const { t } = useTranslation();
  const { today } = useFactoryTime();
  const assignments = useAssignmentsQuery({ shiftId: from.id, date: today }).currentData;
  const names = uniq(
    (assignments ?? []).filter(({ repeat }) => repeat).map(({ operatorName }) => operatorName),
  );
  const crew =
    names.slice(0, NAMES_SHOWN).join(', ') +
    (names.length > NAMES_SHOWN ? ` +${names.length - NAMES_SHOWN}` : '');

  return (
    <Pair
      label={`${localName(from.name)} → ${localName(to.name)}`}
      value={assignments ? crew || t('rotation.nobody') : '…'}
    />
  );
};

interface RotationPreviewProps {
  shifts: Shift[];
  rotation: NewRotation;
}

/** When the coming swaps are, and who moves where in the first. */
export const RotationPreview = ({
  shifts,
  rotation: { shiftIds, from, everyDays },
}: RotationPreviewProps) => {
  const { t } = useTranslation();
  const shiftWith = (id?: string) => orNotFound(shifts.find((shift) => shift.id === id));
  const later = [1, 2].map((turn) => describeDay(addToDate(from, turn * everyDays))).join(', ');

  return (
    <Card title={describeWeekday(from)} subtitle={t('rotation.thenOn', { days: later })}>
      {shiftIds.map((id) => (
        <Move key={id} from={shiftWith(previousShiftOf(shiftIds, id))} to={shiftWith(id)} />
      ))}
    </Card>
  );
};
