import type * as Api from '@weftwatch/domain/contracts/types';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';
import type { FindOptions } from 'sequelize';

import { within, type Context } from '../../db/context';
import { Device } from '../../db/models/Device';
import { hashSecret } from '../../secrets';
import { loadNames, presentPerson } from '../accounts/loadNames';

export const listDevices = async (context: Context, where?: { id: string }) => {
  const devices = await Device.findAll({ ...within(context, where), order: ['revoked', 'name'] });
  const names = await loadNames(
    context,
    devices.map(({ sharedBy }) => sharedBy),
  );
  return devices.map(({ id, name, revoked, sharedBy, sharedAt }): Api.Device => ({
    id,
    name,
    revoked,
    sharedBy: presentPerson(names, sharedBy),
    sharedAt: sharedAt.toISOString(),
  }));
};

export const readDevice = async (context: Context, id: string) =>
  orNotFound((await listDevices(context, { id })).at(0));

export const findDevice = async (credential: string, options?: FindOptions) => {
  const device = await Device.findOne({
    where: { secretHash: hashSecret(credential), revoked: false },
    ...options,
  });
  if (!device) throw new Refusal('device_revoked');
  return device;
};
