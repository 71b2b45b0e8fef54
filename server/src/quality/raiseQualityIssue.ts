import type { Member } from '@weftwatch/domain/contracts/members';
import type { NewQualityIssue, QualityIssue } from '@weftwatch/domain/contracts/quality';
import { operatorAt } from '@weftwatch/domain/holdings';
import { dateAt } from '@weftwatch/domain/schedule/zones';
import { toIso } from '@weftwatch/domain/time';

import { publishAlerts } from '../alerts/raiseAlerts';
import { within } from '../db/scope';
import type { Services } from '../services';
import { checkOffered } from '../writes/choices';
import { floorWrite } from '../writes/floorWrite';
import { lockOwnLoom } from '../writes/lockOwnLoom';

export const raiseQualityIssue = (services: Services, member: Member, input: NewQualityIssue) =>
  floorWrite<QualityIssue>(
    services,
    member,
    { ...input, action: 'raiseIssue' },
    async (scope, at) => {
      const { db, transaction, factory } = scope;
      const { id, loomId, defectTypeId, metres, note = '' } = input;
      const { run, holdings } = await lockOwnLoom(scope, member, loomId, at);
      checkOffered(
        await db.DefectType.findOne(within(scope, { id: defectTypeId })),
        at,
        'defectTypeId',
      );

      const issue = { id, loomId, defectTypeId, metres, note };
      const receivedAt = new Date(scope.now);
      await db.QualityIssue.create(
        {
          ...issue,
          factoryId: factory.id,
          at: new Date(at),
          date: run?.date ?? dateAt(factory.timeZone, at),
          shiftId: run?.shiftId ?? null,
          operatorId: run ? operatorAt(run, holdings, at) : null,
          enteredBy: member.userId,
          receivedAt,
        },
        { transaction },
      );
      const alert = await db.Alert.create(
        {
          factoryId: factory.id,
          loomId,
          type: 'quality',
          state: 'open',
          qualityIssueId: id,
          createdAt: receivedAt,
        },
        { transaction },
      );
      await publishAlerts(scope, [alert.id]);
      return { ...issue, at: toIso(at), by: member.userId };
    },
  );
