import { rateFor } from '@weftwatch/domain/earnings/lines';
import { useTranslation } from 'react-i18next';

import { describeDate } from '@/components/common/calendarDates';
import { SheetButton } from '@/components/common/SheetButton';
import { CurrencySheet } from '@/components/pages/earnings/CurrencySheet';
import { describePieceRate } from '@/components/pages/earnings/payWords';
import { PieceRateSheet } from '@/components/pages/earnings/PieceRateSheet';
import { usePieceRatesQuery } from '@/components/pages/earnings/services/api';
import { SettingsList } from '@/components/pages/settings/SettingsList';
import { useStyleName } from '@/services/floor/hooks';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { usePlan } from '@/services/redux/hooks';
import { joinFacts } from '@/utils/words';

export const PieceRatesScreen = () => {
  const { t, i18n } = useTranslation();
  const { today } = useFactoryTime();
  const styleNameOf = useStyleName();
  const currency = usePlan()?.factory.currency ?? '';
  const query = usePieceRatesQuery();

  return (
    <SettingsList
      title={t('earnings.rates')}
      icon="cash-multiple"
      addLabel={t('earnings.addRate')}
      empty={{ title: t('earnings.noRates'), message: t('earnings.noRatesHint') }}
      query={query}
      describe={(rate) => ({
        title: joinFacts(
          styleNameOf(rate.styleId) ?? t('earnings.anyStyle'),
          describePieceRate(t, rate.amount, rate.per, currency),
        ),
        subtitle: t('earnings.since', { date: describeDate(rate.from, i18n.language) }),
        outOfUse:
          rate.from <= today &&
          rateFor(query.data ?? [], { styleId: rate.styleId, date: today })?.id !== rate.id &&
          t('earnings.replaced'),
      })}
      renderExtra={(rates) =>
        rates.length === 0 && (
          <SheetButton
            label={`${t('earnings.currency')}: ${currency}`}
            renderSheet={(onClose) => <CurrencySheet currency={currency} onClose={onClose} />}
          />
        )
      }
      renderSheet={(rate, onClose) => (
        <PieceRateSheet rate={rate} currency={currency} onClose={onClose} />
      )}
    />
  );
};
