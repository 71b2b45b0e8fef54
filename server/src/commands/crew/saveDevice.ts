import type * as Api from '@weftwatch/domain/contracts/types';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';
import { uniq } from 'es-toolkit';

import { within, type Context, type MemberContext } from '../../db/context';
import { lock } from '../../db/locks';
import { Device } from '../../db/models/Device';
import { Session } from '../../db/models/Session';
import { refuseIfFull } from '../../db/refuseIfFull';
import { readDevice } from '../../queries/crew/listDevices';
import { hashSecret, newSecret } from '../../secrets';
import { publish, publishResync } from '../notices/publish';

export const shareDevice = async (context: MemberContext, name: string) => {
  const { factory, member, now, transaction } = context;
  await refuseIfFull(context, 'devices');
  const credential = `wwd_${newSecret()}`;
  const { id } = await Device.create(
    {
      factoryId: factory.id,
      name,
      secretHash: hashSecret(credential),
      sharedBy: member.userId,
      sharedAt: new Date(now),
    },
    { transaction },
  );
  await publishResync(context);
  return { ...(await readDevice(context, id)), credential };
};

export const editDevice = async (context: Context, id: string, change: Api.DeviceChange) => {
  const { transaction } = context;
  const device = orNotFound(await Device.findOne({ ...within(context, { id }), lock }));
  // A device is revoked because it may be lost, so its credential never comes back.
  if (device.revoked && change.revoked === false) throw new Refusal('stays_revoked');
  await device.update(change, { transaction });

  if (device.revoked) {
    const onDevice = { where: { deviceId: id }, transaction };
    const sessions = await Session.findAll(onDevice);
    await Session.destroy(onDevice);
    await publish(context, 'members', uniq(sessions.map(({ userId }) => userId)));
  }
  await publishResync(context);
  return readDevice(context, id);
};
