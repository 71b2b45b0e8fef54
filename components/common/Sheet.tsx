import { useState } from 'react';

import { DiscardSheet } from './DiscardSheet';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

interface SheetProps extends Omit<SheetFrameProps, 'closesByDrag'> {
  /** Something was entered and not saved, so closing asks first. */
  dirty?: boolean;
  /** `onClose` may decide not to close it, so a drag must not. */
  staysOpen?: boolean;
}

/**
 * Open for as long as it is rendered: `{open && <Sheet onClose={() => setOpen(false)} />}`.
 *
 * Its content gets new props one render late, through a portal, and that makes a text cursor jump.
 * So keep typed text in a `FormField`, or in the state of a component inside the sheet.
 */
export const Sheet = ({ dirty = false, staysOpen = dirty, onClose, ...frameProps }: SheetProps) => {
  const [asking, setAsking] = useState(false);

  return (
    <>
      <SheetFrame
        {...frameProps}
        closesByDrag={!staysOpen}
        onClose={dirty ? () => setAsking(true) : onClose}
      />
      {asking && <DiscardSheet onDiscard={onClose} onClose={() => setAsking(false)} />}
    </>
  );
};
