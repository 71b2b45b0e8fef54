import type { Report } from '@weftwatch/domain/contracts/reports';

import { palette, tones } from '@/constants/theme';
import { describeDay } from '@/utils/words';

import { colorAgainst } from '../reportWords';
import { html } from './html';

const PLOT = { left: 32, top: 8, width: 600, height: 120 };
const MOST_DAY_LABELS = 12;

export const dayChart = ({ days, targetEfficiencyPct: target }: Report) => {
  const slot = PLOT.width / days.length;
  const labelEvery = Math.ceil(days.length / MOST_DAY_LABELS);
  const yOf = (percent: number) => PLOT.top + PLOT.height * (1 - percent / 100);
  const rule = (percent: number, color: string) => html`
    <path d="M${PLOT.left} ${yOf(percent)} h${PLOT.width}" stroke="${color}" />
    <text x="${PLOT.left - 4}" y="${yOf(percent) + 3}" text-anchor="end">${percent}%</text>
  `;

  const columns = days.map(({ date, efficiencyPct }, index) => {
    const middle = PLOT.left + slot * (index + 0.5);
    return html`
      <path
        d="M${middle} ${yOf(0)} V${yOf(efficiencyPct ?? 0)}"
        stroke="${colorAgainst(target, efficiencyPct)}"
        stroke-width="${Math.min(slot * 0.7, 40)}"
      />
      ${index % labelEvery === 0 && html`<text x="${middle}" y="${yOf(0) + 13}" text-anchor="middle">${describeDay(date)}</text>`}
    `;
  });

  return html`<svg viewBox="0 0 640 146">
    ${[0, 50, 100].map((percent) => rule(percent, palette.divider))} ${columns}
    ${rule(target, tones.success.edge)}
  </svg>`;
};
