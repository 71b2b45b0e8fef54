import { HOUR, MINUTE } from '@weftwatch/domain/time';

import { simulateGateway } from '../simulator/gateway';
import { gateways } from './layout';
import type { Mill } from './mill';

// The weak link is down at the first start, and again every few hours.
const SILENT_EVERY = 5 * HOUR;
export const SILENT_FOR = 50 * MINUTE;

const isWeakLinkDown = ({ story }: Mill, at: number) => {
  const sinceFirstSilence = at - (story.firstStartAt - SILENT_FOR / 2);
  return sinceFirstSilence >= 0 && sinceFirstSilence % SILENT_EVERY < SILENT_FOR;
};

interface Options {
  serverUrl: string;
  from: number;
  explainedUntil: number;
}

export const connectGateways = (mill: Mill, options: Options) =>
  gateways.flatMap(({ name, codes, weakLink }) => {
    const installed = mill.gateways.find((gateway) => gateway.name === name);
    if (!installed) return [];
    return simulateGateway({
      ...options,
      credential: installed.credential,
      looms: mill.looms.filter(({ code }) => codes.includes(code)),
      sendsTwice: weakLink,
      isSilentAt: (at) => weakLink && isWeakLinkDown(mill, at),
    });
  });
