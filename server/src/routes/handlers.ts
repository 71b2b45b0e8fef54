import { randomUUID } from 'node:crypto';

import type * as Api from '@weftwatch/domain/contracts/types';
import type { CallerOf, InputOf, OutputOf, PathIdOf, Route } from '@weftwatch/domain/endpoints/all';
import { endpoints } from '@weftwatch/domain/endpoints/all';
import { MAX_CLOCK_LEAD } from '@weftwatch/domain/limits';
import { Refusal } from '@weftwatch/domain/refusal';
import type { Response } from 'express';

import { catchUpFactory } from '../commands/schedule/catchUpFactory';
import {
  checkWriteTime,
  claimWrite,
  saveWriteResult,
  type WriteContext,
  type Written,
} from '../commands/writes/writes';
import { inTransaction, type MemberContext } from '../db/context';
import { PackedJson } from '../http/packedJson';
import type { Caller } from '../queries/accounts/accessTokens';
import { loadTiles } from '../queries/floor/loadTiles';
import type { Services } from '../services';
import type { Identities } from './identifyCaller';

/** A request whose caller and input have been checked against its endpoint. */
type Call<R extends Route> = {
  services: Services;
  address: string;
  /** The body's text, for the one endpoint that reads it itself. */
  body: string;
  input: InputOf<R>;
} & Identities[CallerOf<R>] &
  PathIdOf<R>;

/** For an answer that is a file. */
export type Respond = (response: Response) => Promise<unknown>;

type Answer<R extends Route> = (typeof endpoints)[R] extends { mediaType: string }
  ? Respond
  : OutputOf<R> | PackedJson<OutputOf<R>>;

/** One handler for each of a group's endpoints. */
export type Handlers<Group> = {
  [R in keyof Group & Route]: (call: Call<R>) => Answer<R> | Promise<Answer<R>>;
};

export interface MemberCall {
  services: Services;
  member: Api.Member;
}

const contextOf = async ({ services, member }: MemberCall): Promise<MemberContext> => ({
  ...(await catchUpFactory(services, member)),
  member,
});

/** Runs a handler in the caller's factory, once the runs that have begun are stored. */
export const inFactory =
  <Given extends MemberCall, Result>(
    handle: (context: MemberContext, call: Given) => Promise<Result> | Result,
  ) =>
  async (call: Given) =>
    handle(await contextOf(call), call);

/** The same, in one transaction. */
export const command =
  <Given extends MemberCall, Result>(
    handle: (context: MemberContext, call: Given) => Promise<Result>,
  ) =>
  async (call: Given) =>
    inTransaction(await contextOf(call), (context) => handle(context, call));

/**
 * A command that may have waited on a phone, and may arrive twice. Its reply carries its tiles.
 * `action` is stored with the write, so it never changes.
 */
export const floorWrite = <
  Given extends MemberCall & {
    caller: Caller;
    id?: string;
    input: Partial<Api.Write> & { loomId?: string | null };
  },
  Result extends object,
>(
  action: string,
  handle: (context: WriteContext, call: Given) => Promise<Written<Result>>,
) =>
  command(async (context, call: Given) => {
    const { id = randomUUID(), at, loomId } = call.input;
    const first = await claimWrite(context, { id, action, subjectId: call.id ?? loomId ?? null });
    if (first) return first.result as Result & { tiles: Api.Tile[] };

    const madeAt = at ? Date.parse(at) : context.now;
    checkWriteTime(context, madeAt);
    const { signedOutAt } = call.caller;
    if (signedOutAt && madeAt > signedOutAt + MAX_CLOCK_LEAD) throw new Refusal('not_signed_in');

    const { record, loomIds } = await handle({ ...context, madeAt }, call);
    const result = { ...record, tiles: (await loadTiles(context, loomIds)).tiles };
    await saveWriteResult(context, id, result);
    return result;
  });
