import type * as Api from '@weftwatch/domain/contracts/types';
import { orNotFound } from '@weftwatch/domain/refusal';
import { pick } from 'es-toolkit';
import { Op } from 'sequelize';

import type { Context } from '../../db/context';
import { HandoverNote } from '../../db/models/HandoverNote';
import { idsOf } from '../../db/rows';
import { loadNames, presentPerson } from '../accounts/loadNames';
import type { StoredRun } from './storedRuns';

export const listHandoverNotes = async (context: Context, runs: StoredRun[]) => {
  const notes = await HandoverNote.findAll({
    where: { runId: idsOf(runs), text: { [Op.ne]: '' } },
    order: ['at'],
    raw: true,
  });
  const names = await loadNames(
    context,
    notes.map(({ enteredBy }) => enteredBy),
  );
  return notes.map(({ id, runId, text, enteredBy, at }): Api.HandoverNote => ({
    ...pick(orNotFound(runs.find((run) => run.id === runId)), ['shiftId', 'shiftName', 'date']),
    id,
    text,
    by: presentPerson(names, enteredBy),
    at: at.toISOString(),
  }));
};
