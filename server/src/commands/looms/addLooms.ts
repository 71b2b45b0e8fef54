import type * as Api from '@weftwatch/domain/contracts/types';
import { codeKey, sortByCode } from '@weftwatch/domain/loomCodes';
import { namingRefusal, orNotFound } from '@weftwatch/domain/refusal';

import { within, type Context } from '../../db/context';
import { lockFactory } from '../../db/locks';
import { Loom } from '../../db/models/Loom';
import { refuseIfFull } from '../../db/refuseIfFull';
import { idsOf } from '../../db/rows';
import { knownHall } from '../../queries/looms/knownHall';
import { listLooms, presentLoom } from '../../queries/looms/listLooms';
import { linkLooms } from '../gateways/linkLooms';
import { publishLooms } from '../notices/publish';
import { setRetired } from './retireLooms';

const MOST_CODES_NAMED = 10;

const refuseTakenCodes = async (context: Context, codes: string[]) => {
  const wanted = new Set(codes.map(codeKey));
  const looms = await Loom.findAll({ ...within(context), attributes: ['code'], raw: true });
  const taken = sortByCode(looms.filter(({ code }) => wanted.has(codeKey(code)))).map(
    ({ code }) => code,
  );
  if (taken.length > 0)
    throw namingRefusal('duplicate_loom_code', taken.slice(0, MOST_CODES_NAMED), 'code');
};

export const addLooms = async (context: Context, input: Api.NewLooms) => {
  const { factory, now, transaction } = context;
  const { codes, gatewayId, ...settings } = input;
  await lockFactory(context, factory.id);
  await refuseIfFull(context, 'looms', codes.length);
  if (codes.length > 1) await refuseTakenCodes(context, codes);
  const shared = {
    ...settings,
    factoryId: factory.id,
    hall: await knownHall(context, input.hall ?? ''),
    statusSince: new Date(now),
    createdAt: new Date(now),
  };
  const looms = await Loom.bulkCreate(
    codes.map((code) => ({ ...shared, code, status: 'idle' })),
    { transaction },
  );

  if (gatewayId) await linkLooms(context, looms, gatewayId);
  if (input.retired) await setRetired(context, looms, true);
  await publishLooms(context, idsOf(looms));
  return (await listLooms(context, { id: idsOf(looms) })).map(presentLoom);
};

export const addLoom = async (context: Context, { code, ...settings }: Api.NewLoom) =>
  orNotFound((await addLooms(context, { ...settings, codes: [code] })).at(0));
