import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeRange } from '@/components/common/calendarDates';
import { IconButton } from '@/components/common/IconButton';
import { ListGroup } from '@/components/common/ListGroup';
import { SheetButton } from '@/components/common/SheetButton';
import { Fetched } from '@/components/layout/Fetched';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { EntryRow } from '@/components/pages/corrections/EntryRow';
import { VoidNoteSheet } from '@/components/pages/corrections/VoidNoteSheet';
import { EarningsExportSheet } from '@/components/pages/earnings/EarningsExportSheet';
import { PayAdjustmentSheet } from '@/components/pages/earnings/PayAdjustmentSheet';
import { describeLine } from '@/components/pages/earnings/payWords';
import {
  useEarningsQuery,
  usePayAdjustmentsQuery,
  useVoidPayAdjustmentMutation,
} from '@/components/pages/earnings/services/api';
import { SlipView } from '@/components/pages/earnings/SlipView';
import type { ScreenProps } from '@/constants/routes';
import { joinFacts } from '@/utils/words';

export const SlipScreen = ({ route: { params } }: ScreenProps<'Slip'>) => {
  const { t, i18n } = useTranslation();
  const query = useEarningsQuery(params);
  const voided =
    usePayAdjustmentsQuery(params).currentData?.filter((adjustment) => adjustment.voided) ?? [];
  const [voidAdjustment] = useVoidPayAdjustmentMutation();
  const [voiding, setVoiding] = useState<string>();
  const [isExporting, setIsExporting] = useState(false);
  const name = query.currentData?.operators[0]?.name;

  return (
    <LiveScreen
      title={name ?? t('earnings.slip')}
      subtitle={describeRange(params, i18n.language)}
      action={
        <IconButton
          icon="export-variant"
          label={t('reports.export')}
          disabled={!name}
          onPress={() => setIsExporting(true)}
        />
      }
      width="wide"
      onRefresh={query.refetch}
    >
      <Fetched query={query}>
        {(earnings) => (
          <SlipView earnings={earnings} onVoid={setVoiding}>
            <SheetButton
              label={t('earnings.adjust')}
              icon="plus-minus-variant"
              renderSheet={(onClose) => (
                <PayAdjustmentSheet
                  period={earnings}
                  operatorId={params.operatorId}
                  onClose={onClose}
                />
              )}
            />
            {voided.length > 0 && (
              <ListGroup>
                {voided.map((adjustment) => (
                  <EntryRow
                    key={adjustment.id}
                    record={adjustment}
                    {...describeLine(adjustment, earnings.currency, i18n.language)}
                  />
                ))}
              </ListGroup>
            )}
          </SlipView>
        )}
      </Fetched>
      {voiding && (
        <VoidNoteSheet
          title={t('earnings.voidTitle')}
          subtitle={joinFacts(
            name,
            query.currentData?.state === 'closed' && t('earnings.voidClosed'),
          )}
          onVoid={({ note }) => voidAdjustment({ id: voiding, note }).unwrap()}
          onClose={() => setVoiding(undefined)}
        />
      )}
      {isExporting && (
        <EarningsExportSheet query={params} name={name} onClose={() => setIsExporting(false)} />
      )}
    </LiveScreen>
  );
};
