import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

interface SheetProps extends Omit<SheetFrameProps, 'closesByDrag'> {
  /** Something was entered and not saved, so closing asks first. */
  dirty?: boolean;
}

/**
 * Open for as long as it is rendered: `{open && <Sheet onClose={() => setOpen(false)} />}`.
 *
 * Its content gets new props one render late, through a portal, and that makes a text cursor jump.
 * So keep typed text in a `FormField`, or in the state of a component inside the sheet.
 */
export const Sheet = ({ dirty = false, onClose, ...frameProps }: SheetProps) => {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  return (
    <>
      <SheetFrame
        {...frameProps}
        closesByDrag={!dirty}
        onClose={dirty ? () => setAsking(true) : onClose}
      />
      {asking && (
        <ConfirmSheet
          destructive
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          cancelLabel={t('common.discard.cancel')}
          onConfirm={onClose}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};
