import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

/** `ask` resolves to whether the answer was yes. Render `sheet` for the question to be seen. */
export const useQuestion = () => {
  const { t } = useTranslation();
  const [open, setOpen] = useState<{ question: Question; resolve: (yes: boolean) => void } | null>(
    null,
  );

  const answer = (yes: boolean) => {
    setOpen(null);
    open?.resolve(yes);
  };

  return {
    ask: (question: Question) => new Promise<boolean>((resolve) => setOpen({ question, resolve })),
    sheet: open && (
      <ConfirmSheet
        glove
        key={open.question.title}
        cancelLabel={t('common.changeIt')}
        {...open.question}
        onConfirm={() => answer(true)}
        onClose={() => answer(false)}
      />
    ),
  };
};
