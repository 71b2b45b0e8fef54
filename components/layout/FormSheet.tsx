import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { SideBySide } from '@/components/common/SideBySide';

import { ErrorNotice } from './ErrorNotice';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  form: { isDirty: boolean; error: unknown; submit: () => Promise<unknown> };
  /** Something was entered outside the form, such as a time. */
  alsoDirty?: boolean;
  saveLabel?: string;
  canSave?: boolean;
  glove?: boolean;
  /** A second button, beside Save. */
  beside?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with a form in it. What went wrong shows above the button, which is always in view. */
export const FormSheet = ({
  form,
  alsoDirty,
  saveLabel,
  canSave = true,
  glove,
  beside,
  ...sheetProps
}: FormSheetProps) => {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      dirty={form.isDirty || alsoDirty}
      footer={
        <>
          <ErrorNotice error={form.error} />
          <SideBySide>
            {beside}
            <Button
              label={saveLabel ?? t('common.save')}
              size={glove ? 'glove' : 'main'}
              disabled={!canSave}
              onPress={form.submit}
            />
          </SideBySide>
        </>
      }
    />
  );
};
