import { MAX_IN_FACTORY } from '@weftwatch/domain/limits';
import { namingRefusal } from '@weftwatch/domain/refusal';
import type { Model, ModelStatic } from 'sequelize';

import type { Connection } from './context';
import { DefectType } from './models/DefectType';
import { Device } from './models/Device';
import { Gateway } from './models/Gateway';
import { Loom } from './models/Loom';
import { Member } from './models/Member';
import { Shift } from './models/Shift';
import { Style } from './models/Style';

const models: Record<keyof typeof MAX_IN_FACTORY, ModelStatic<Model>> = {
  looms: Loom,
  shifts: Shift,
  members: Member,
  gateways: Gateway,
  styles: Style,
  devices: Device,
  defectTypes: DefectType,
};

export const refuseIfFull = async (
  { factory, transaction }: Connection & { factory: { id: string } },
  list: keyof typeof models,
  adding = 1,
) => {
  const most = MAX_IN_FACTORY[list];
  const count = await models[list].count({ where: { factoryId: factory.id }, transaction });
  if (count + adding > most) throw namingRefusal('factory_full', [String(most)]);
};
