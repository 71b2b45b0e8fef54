import { useNavigation } from '@react-navigation/native';
import type { Brief } from '@weftwatch/domain/contracts/brief';
import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { exportName } from '@weftwatch/domain/exportName';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { FigureGrid } from '@/components/common/FigureGrid';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Stepper } from '@/components/common/Stepper';
import { Columns } from '@/components/layout/Columns';
import { toastError } from '@/components/layout/toastError';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { usePlan } from '@/services/redux/hooks';
import { useRuntime } from '@/services/useRuntime';

import { briefHtml } from './briefHtml';
import { HandoverNotes } from './HandoverNotes';
import { useBriefWords, type BriefWords } from './useBriefWords';

interface BriefViewProps {
  brief: Brief;
  onStep: (run: RunName) => void;
}

export const BriefView = ({ brief, onStep }: BriefViewProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { services, clock } = useRuntime();
  const { stampOf } = useFactoryTime();
  const factoryName = usePlan()?.factory.name ?? '';
  const words = useBriefWords(brief);
  const {
    previous,
    next,
    shift: { id: shiftId, date, name },
  } = brief;

  const share = () =>
    services.sharing
      .sharePdf(
        `${exportName({ from: date, to: date }, name, 'brief')}.pdf`,
        briefHtml(words, factoryName, stampOf(clock.now())),
      )
      .catch(toastError);

  const renderList = ({ title, rows }: BriefWords['worst'], run?: RunName) =>
    rows.length > 0 && (
      <ListGroup title={title}>
        {rows.map(({ loomId, ...row }) => (
          <ListRow key={loomId} {...row} onPress={() => navigate('LoomDetail', { loomId, run })} />
        ))}
      </ListGroup>
    );

  return (
    <>
      <Stepper
        title={words.title}
        subtitle={words.hours}
        onEarlier={previous ? () => onStep(previous) : undefined}
        onLater={next ? () => onStep(next) : undefined}
      />
      <Columns
        left={
          <>
            <Card>
              <FigureGrid>
                {words.figures.map((figure) => (
                  <Figure key={figure.label} {...figure} />
                ))}
              </FigureGrid>
            </Card>
            {words.doubts && (
              <Notice
                tone="warning"
                message={words.doubts}
                action={{ label: t('checks.title'), onPress: () => navigate('ToCheck') }}
              />
            )}
            <HandoverNotes notes={brief.notes} />
            {renderList(words.worst, { shiftId, date })}
          </>
        }
        right={
          <>
            {renderList(words.breakdowns)}
            {renderList(words.beams)}
            <Button
              label={t('reports.pdf')}
              icon="export-variant"
              variant="secondary"
              onPress={share}
            />
          </>
        }
      />
    </>
  );
};
