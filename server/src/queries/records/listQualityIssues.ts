import type * as Api from '@weftwatch/domain/contracts/types';
import { orNotFound } from '@weftwatch/domain/refusal';
import type { FindOptions } from 'sequelize';

import { within, type Context } from '../../db/context';
import { QualityIssue } from '../../db/models/QualityIssue';
import { pageByTime, readCursor, toPage } from '../../db/paging';
import { included } from '../../db/rows';
import { findLoom } from '../looms/listLooms';
import { loadAuditNames, presentAudit } from './presentAudit';

const loadQualityIssues = async (context: Context, options: FindOptions) => {
  const issues = await QualityIssue.findAll({ ...options, include: 'defectType' });
  const names = await loadAuditNames(context, issues);
  return issues.map((issue): Api.QualityIssue => ({
    id: issue.id,
    loomId: issue.loomId,
    defectTypeId: issue.defectTypeId,
    defectLabel: included(issue.defectType).label,
    metres: issue.metres,
    note: issue.note,
    at: issue.at.toISOString(),
    by: issue.enteredBy,
    ...presentAudit(issue, issue.at, names),
  }));
};

export const readQualityIssue = async (context: Context, id: string) =>
  orNotFound((await loadQualityIssues(context, within(context, { id }))).at(0));

/** Newest first, voided ones included. */
export const listQualityIssues = async (
  context: Context,
  { loomId, cursor }: Api.LoomRecordsQuery,
) => {
  await findLoom(context, loomId);
  const issues = await loadQualityIssues(context, pageByTime('at', { loomId }, readCursor(cursor)));
  return toPage(issues, ({ at }) => Date.parse(at));
};
