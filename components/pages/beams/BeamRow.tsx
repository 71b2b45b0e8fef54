import { useNavigation } from '@react-navigation/native';
import type { Beam } from '@weftwatch/domain/contracts/beams';
import { isBeamDue } from '@weftwatch/domain/figures/runOut';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { Tag } from '@/components/common/Tag';
import { tones } from '@/constants/theme';
import { useNow } from '@/services/redux/hooks';
import { formatTenths } from '@/utils/numbers';

import { useRunOutWords } from './useRunOutWords';

interface BeamRowProps {
  beam: Beam;
}

export const BeamRow = ({ beam }: BeamRowProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const runOut = useRunOutWords();
  const now = useNow();
  const left = t('beams.left', { left: formatTenths(beam.metresLeft ?? 0) });
  const tone = isBeamDue(beam, now) ? tones.warning : tones.info;

  return (
    <ListRow
      icon="timer-sand"
      iconTone={tone}
      title={beam.loomCode}
      subtitle={`${left}\n${beam.style}`.trim()}
      right={<Tag label={runOut(beam)} tone={tone} />}
      onPress={() => navigate('LoomDetail', { loomId: beam.loomId })}
    />
  );
};
