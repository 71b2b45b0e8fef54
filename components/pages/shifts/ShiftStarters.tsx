import { SideBySide } from '@/components/common/SideBySide';

import { StarterButton } from '../settings/StarterButton';

export const ShiftStarters = () => (
  <SideBySide>
    <StarterButton list="twoShifts" />
    <StarterButton list="threeShifts" />
  </SideBySide>
);
