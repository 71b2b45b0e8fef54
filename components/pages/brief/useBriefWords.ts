import type { Brief } from '@weftwatch/domain/contracts/brief';
import { MINUTE } from '@weftwatch/domain/time';
import { useTranslation } from 'react-i18next';

import { localName } from '@/locales';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { formatPercent, formatTenths } from '@/utils/numbers';
import { describeDay, describeDuration, describeMetres, joinFacts } from '@/utils/words';

import { useRunOutWords } from '../beams/useRunOutWords';
import { reasonName } from '../reports/reportWords';

const MOST_LISTED = 5;
const MOST_CODES = 24;

/** What the brief's screen and its PDF say alike. Its lists are cut short, so that it fits one page. */
export const useBriefWords = (brief: Brief) => {
  const { t } = useTranslation();
  const { hoursOf, whenOf } = useFactoryTime();
  const runOut = useRunOutWords();
  const { shift, usual, missingCounts } = brief;
  const against = (value: string) => t('brief.usual', { count: usual?.runs, value });
  const listOf = (
    title: string,
    rows: { loomId: string; title: string; subtitle: string; value: string }[],
  ) => ({
    title: rows.length > MOST_LISTED ? `${title} (${rows.length})` : title,
    rows: rows.slice(0, MOST_LISTED),
  });
  const missingCodes =
    missingCounts
      .slice(0, MOST_CODES)
      .map(({ code }) => code)
      .join(', ') + (missingCounts.length > MOST_CODES ? '…' : '');

  return {
    title: joinFacts(localName(shift.name), describeDay(shift.date)),
    hours: hoursOf(shift),
    figures: [
      {
        label: t('figures.metres'),
        value: formatTenths(brief.metres),
        hint: usual ? against(formatTenths(usual.metres)) : undefined,
      },
      {
        label: t('figures.efficiency'),
        value: formatPercent(brief.efficiencyPct),
        hint: usual ? against(formatPercent(usual.efficiencyPct)) : undefined,
      },
    ],
    doubts: joinFacts(
      missingCounts.length > 0 &&
        `${t('reports.missingCounts', { count: missingCounts.length })} ${missingCodes}`,
      brief.otherDoubts > 0 && t('checks.count', { count: brief.otherDoubts }),
    ),
    notes: brief.notes.map(({ by, text }) => `${by.name}: ${text}`),
    worst: listOf(
      t('brief.worst'),
      brief.worstLooms.map(({ loomId, code, lostMetres, topReason, missingCounts: missing }) => ({
        loomId,
        title: code,
        subtitle:
          joinFacts(
            missing > 0 && t('checks.kind.missing_count'),
            topReason && reasonName(topReason),
            topReason && describeDuration(topReason.minutes * MINUTE),
          ) || t('brief.noStops'),
        value: `−${describeMetres(lostMetres)}`,
      })),
    ),
    breakdowns: listOf(
      t('brief.breakdowns'),
      brief.openBreakdowns.map(({ loomId, code, reason, since }) => ({
        loomId,
        title: code,
        subtitle: localName(reason ?? t('stoppages.noReasonYet')),
        value: t('stoppages.since', { time: whenOf(since) }),
      })),
    ),
    beams: listOf(
      t('brief.beams'),
      brief.beamsDue.map((beam) => ({
        loomId: beam.loomId,
        title: beam.loomCode,
        subtitle: beam.style,
        value: runOut(beam),
      })),
    ),
  };
};

export type BriefWords = ReturnType<typeof useBriefWords>;
