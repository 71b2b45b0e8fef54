import { useNavigation } from '@react-navigation/native';
import type { Beam } from '@weftwatch/domain/contracts/beams';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Pair } from '@/components/common/Pair';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { formatTenths, formatWhole } from '@/utils/numbers';
import { joinFacts } from '@/utils/words';

import { useRunOutWords } from './useRunOutWords';

interface BeamCardProps {
  beam: Beam;
}

export const BeamCard = ({ beam }: BeamCardProps) => {
  const { t } = useTranslation();
  const { whenOf } = useFactoryTime();
  const { navigate } = useNavigation();
  const runOut = useRunOutWords();
  const { metresLeft, lengthMetres } = beam;

  return (
    <Card
      title={t('beams.title')}
      subtitle={joinFacts(beam.number, beam.warpLot)}
      action={{
        label: t('beams.past'),
        onPress: () => navigate('LoomEntries', { loomId: beam.loomId, list: 'beams' }),
      }}
    >
      {!!beam.style && <Pair label={t('beams.style')} value={beam.style} />}
      <Pair label={t('beams.loaded')} value={whenOf(beam.loadedAt)} />
      {metresLeft !== null && lengthMetres !== null && (
        <>
          <Pair label={t('beams.runOut')} value={runOut(beam)} />
          <Pair
            label={t('beams.metresLeft')}
            value={t('beams.leftOf', {
              left: formatTenths(metresLeft),
              length: formatWhole(lengthMetres),
            })}
          />
          <ProgressBar label={t('beams.metresLeft')} progress={metresLeft / lengthMetres} />
        </>
      )}
    </Card>
  );
};
