import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { SideBySide } from '@/components/common/SideBySide';
import type { LoomView } from '@/services/floor/selectors';

import { useLoomActions } from '../loomDetail/useLoomActions';
import { RepairSheet } from './RepairSheet';

interface RepairButtonsProps {
  loom: LoomView;
  stoppageId: string;
}

/** A fitter's two steps. A gateway may end the breakdown first, and the repair can still be noted. */
export const RepairButtons = ({ loom, stoppageId }: RepairButtonsProps) => {
  const { t } = useTranslation();
  const { take } = useLoomActions({ glove: true }).actionsFor(loom);
  const [isOpen, setIsOpen] = useState(false);
  const isBroken = loom.openStoppageId === stoppageId;

  return (
    <>
      <SideBySide>
        {isBroken && take && <Button {...take} size="glove" />}
        <Button
          label={t(isBroken ? 'repairs.repaired' : 'repairs.addNote')}
          variant={isBroken ? 'go' : 'secondary'}
          size="glove"
          onPress={() => setIsOpen(true)}
        />
      </SideBySide>
      {isOpen && (
        <RepairSheet
          loomId={loom.id}
          stoppageId={stoppageId}
          subtitle={loom.code}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
