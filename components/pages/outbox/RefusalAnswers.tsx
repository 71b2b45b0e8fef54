import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { toastError } from '@/components/layout/toastError';
import { describeError } from '@/services/api/describeError';
import type { QueuedWrite } from '@/services/outbox/writes';

import { useRefusalAnswers } from './useRefusalAnswers';

interface RefusalAnswersProps {
  write: QueuedWrite;
  onAnswered: () => void;
}

/** Why a write was refused, with a button for each answer if that is a question. */
export const RefusalAnswers = ({ write, onAnswered }: RefusalAnswersProps) => {
  const { facts, answers } = useRefusalAnswers(write);
  const why = describeError(write.refusal);

  return (
    <>
      <Notice
        tone={answers.length > 0 ? 'warning' : 'error'}
        title={facts && why}
        message={facts ?? why}
      />
      {answers.map(({ label, give }, place) => (
        <Button
          key={label}
          label={label}
          size="glove"
          variant={place === 0 ? 'primary' : 'secondary'}
          onPress={() => give().then(onAnswered, toastError)}
        />
      ))}
    </>
  );
};
