import { useState } from 'react';

import { Sheet } from '@/components/common/Sheet';
import { useAppSelector } from '@/services/redux/hooks';

import { describeWrite } from './describeWrite';
import { RefusalAnswers } from './RefusalAnswers';
import { WriteRefused } from './useFloorWrite';
import { useRefusalAnswers } from './useRefusalAnswers';

interface RefusalQuestionProps {
  /** What a form's last write failed with. */
  error: unknown;
  onAnswered: () => void;
}

/** Opens over a form whose write the server has answered with a question. */
export const RefusalQuestion = ({ error, onAnswered }: RefusalQuestionProps) => {
  const [dismissed, setDismissed] = useState<unknown>(null);
  const write = useAppSelector(({ outbox }) =>
    outbox.find(({ id }) => error instanceof WriteRefused && id === error.writeId),
  );
  const title = useAppSelector((state) => (write ? describeWrite(state, write) : ''));
  const { answers } = useRefusalAnswers(write);
  if (!write || answers.length === 0 || error === dismissed) return null;

  return (
    <Sheet title={title} onClose={() => setDismissed(error)}>
      <RefusalAnswers write={write} onAnswered={onAnswered} />
    </Sheet>
  );
};
