import { canSupervise } from '@weftwatch/domain/permissions';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { describeAmount } from '@/components/pages/production/countWords';
import { localName } from '@/locales';
import type { LoomView } from '@/services/floor/selectors';
import { useAccess } from '@/services/floor/useAccess';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { usePermission } from '@/services/redux/hooks';
import { joinFacts } from '@/utils/words';

import { QualitySheet } from '../quality/QualitySheet';
import { correctIn, RecordList, voidBy } from './RecordList';
import { useQualityIssuesInfiniteQuery } from './services/api';

interface DefectEntriesProps {
  loom: LoomView;
}

export const DefectEntries = ({ loom }: DefectEntriesProps) => {
  const { t } = useTranslation();
  const { whenOf } = useFactoryTime();
  const { canCorrect } = useAccess();
  const glove = !usePermission(canSupervise);

  return (
    <RecordList
      query={useQualityIssuesInfiniteQuery({ loomId: loom.id })}
      describe={(issue) => ({
        icon: 'texture-box',
        title: localName(issue.defectLabel),
        subtitle: joinFacts(whenOf(issue.at), issue.note),
        value: describeAmount({ metres: issue.metres }),
      })}
      correctionsOf={(issue) =>
        canCorrect(issue)
          ? [
              correctIn((onClose) => (
                <QualitySheet loom={loom} glove={glove} original={issue} onClose={onClose} />
              )),
              voidBy({ kind: 'voidQuality', loomId: loom.id, targetId: issue.id }),
            ]
          : []
      }
      empty={
        <EmptyState
          icon="texture-box"
          title={t('entries.noDefects')}
          message={t('entries.noDefectsHint')}
        />
      }
    />
  );
};
