import { useTranslation } from 'react-i18next';

import { Loading } from '@/components/common/Loading';
import { Sheet } from '@/components/common/Sheet';
import { ErrorNotice } from '@/components/layout/ErrorNotice';

import { FloorStopSheet } from './FloorStopSheet';
import { useFloorStopQuery } from './services/api';

interface CorrectFloorStopSheetProps {
  id: string;
  onClose: () => void;
}

export const CorrectFloorStopSheet = ({ id, onClose }: CorrectFloorStopSheetProps) => {
  const { t } = useTranslation();
  const { currentData: original, error, refetch } = useFloorStopQuery({ id });
  if (original) return <FloorStopSheet original={original} onClose={onClose} />;

  return (
    <Sheet title={t('powerCuts.title')} onClose={onClose}>
      {error ? <ErrorNotice error={error} onRetry={refetch} /> : <Loading />}
    </Sheet>
  );
};
