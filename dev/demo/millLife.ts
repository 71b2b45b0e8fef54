import type { Span } from '@weftwatch/domain/spans';
import { DAY, HOUR, MINUTE } from '@weftwatch/domain/time';
import { range } from 'es-toolkit';

import { heldClock } from '../server/clock';
import type { StandInServices } from '../server/standIns';
import { ticksIn } from '../simulator/ticks';
import { replaceEmptyBeams } from './beams';
import { noteInDiary, openDiary } from './diary';
import { closeDuring, playEvents } from './events';
import { connectGateways, SILENT_FOR } from './gateways';
import { workManualHall } from './manualHall';
import { openMill } from './mill';
import { mendLooms } from './repairs';
import { loadRoster } from './roster';
import { doRounds, EXPLAIN_AFTER } from './rounds';
import { setUpMill } from './setUpMill';
import { storyAround } from './story';

// The last hours pass in short steps, so that alerts come and go as they would have.
const RECENT = 2 * HOUR;

const stepEnds = (from: number, to: number) => {
  const recent = Math.max(from, to - RECENT);
  return [...range(from, recent, DAY), ...range(recent, to, 10 * MINUTE), to].filter(
    (at) => at > from,
  );
};

const readyDiary = async (services: StandInServices, now: number) => {
  const { db } = services;
  const diary = await openDiary(db, { firstStartAt: now, livedUntil: storyAround(now).foundedAt });
  if (diary.ready) return { ...diary, ready: diary.ready };

  const ready = await setUpMill({ ...services, clock: heldClock(diary.livedUntil) });
  await noteInDiary(db, { ready });
  return { ...diary, ready };
};

/** Takes up the mill's life where its diary ends. On a first start, it sets the mill up. */
export const resumeMillLife = async (services: StandInServices, serverUrl: string, now: number) => {
  const diary = await readyDiary(services, now);
  const mill = await openMill(services, diary);

  // However long it was away, it makes no more history than a first start would.
  const earliest = storyAround(now).foundedAt;
  if (diary.livedUntil < earliest) {
    await closeDuring(mill, { startAt: diary.livedUntil, endAt: earliest }, now);
  }
  let livedUntil = Math.max(diary.livedUntil, earliest);

  const gateways = connectGateways(mill, {
    serverUrl,
    // A gateway that was silent at the last stop still has readings to send.
    from: Math.max(livedUntil - SILENT_FOR, earliest),
    explainedUntil: now - EXPLAIN_AFTER,
  });

  const liveThrough = async (span: Span) => {
    await playEvents(mill, span);
    const staffed = { ...mill, ...(await loadRoster(mill, span)) };
    await Promise.all([
      ...gateways.map((gateway) => gateway.report(span.endAt)),
      workManualHall(staffed, span),
    ]);
    await mendLooms(staffed, span);
    await doRounds(staffed, span);
    const beamsMayBeEmpty = span.endAt > mill.story.firstStartAt && ticksIn(span, HOUR).length > 0;
    if (beamsMayBeEmpty) await replaceEmptyBeams(mill, span.endAt);
  };

  return {
    mill,
    stepsTo: (target: number) => stepEnds(livedUntil, target),
    liveUntil: async (endAt: number) => {
      await liveThrough({ startAt: livedUntil, endAt });
      await noteInDiary(services.db, { livedUntil: endAt });
      livedUntil = endAt;
    },
  };
};
