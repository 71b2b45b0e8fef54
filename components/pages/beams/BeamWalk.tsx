import type { NewBeam } from '@weftwatch/domain/contracts/beams';
import { useState } from 'react';

import { selectLooms, type LoomView } from '@/services/floor/selectors';
import { useAccess } from '@/services/floor/useAccess';
import { useAppSelector } from '@/services/redux/hooks';

import type { LoomSheetProps } from '../outbox/loomSheetProps';
import { BeamSheet } from './BeamSheet';

/** Loads a beam on one loom and, with "Save and next", on each one after it in its hall. */
export const BeamWalk = ({ loom: first, onClose }: LoomSheetProps<'beam'>) => {
  const { canWrite } = useAccess();
  const looms = useAppSelector(selectLooms).filter(
    (loom) => loom.hall === first.hall && canWrite(loom),
  );
  const [{ loom, carried }, setPlace] = useState<{ loom: LoomView; carried?: Partial<NewBeam> }>({
    loom: first,
  });
  const next = looms[looms.findIndex(({ id }) => id === loom.id) + 1];

  return (
    <BeamSheet
      key={loom.id}
      loom={loom}
      carried={carried}
      onNext={next && ((values) => setPlace({ loom: next, carried: values }))}
      onClose={onClose}
    />
  );
};
