import type { Earnings, Slip } from '@weftwatch/domain/contracts/earnings';

import { describeRange } from '@/components/common/calendarDates';
import { i18n } from '@/locales';
import { formatDecimal } from '@/utils/numbers';
import { joinFacts } from '@/utils/words';

import { html } from '../reports/pdf/html';
import { printedHeader, printedPage } from '../reports/pdf/page';
import { table } from '../reports/pdf/tables';
import { describeLine, describeTotal } from './payWords';

const slipOf = (slip: Slip, earnings: Earnings, factoryName: string) => {
  const { language } = slip;
  const t = i18n.getFixedT(language);
  const lines = slip.lines.map((line) => describeLine(line, earnings.currency, language));
  const dates = joinFacts(
    describeRange(earnings, language),
    earnings.state !== 'closed' && t('earnings.notFinal'),
  );

  return html`<section class="slip whole" lang="${language}">
    ${printedHeader(factoryName, slip.name, joinFacts(t('users.numbered', { number: slip.staffNumber }), dates))}
    ${table(t('earnings.slip'), lines, [
      { head: '', cell: (line) => line.title, isWords: true },
      { head: '', cell: (line) => line.subtitle, isWords: true },
      { head: t('earnings.amount'), cell: (line) => line.value },
    ])}
    <div class="total">
      <strong>${describeTotal(t, slip)}</strong
      ><strong>${formatDecimal(slip.amount, earnings.currency)}</strong>
    </div>
    <p class="muted signature">${t('earnings.signature')} ______________________</p>
  </section>`;
};

/** Each slip is in its operator's language, with a line to cut along. */
export const slipsHtml = (earnings: Earnings, factoryName: string) =>
  printedPage(
    factoryName,
    earnings.operators.map((slip) => slipOf(slip, earnings, factoryName)),
  );
