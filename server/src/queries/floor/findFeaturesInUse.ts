import { within, type Context } from '../../db/context';
import { Beam } from '../../db/models/Beam';
import { Device } from '../../db/models/Device';
import { Gateway } from '../../db/models/Gateway';
import { Member } from '../../db/models/Member';
import { PieceRate } from '../../db/models/PieceRate';

export const findFeaturesInUse = async (context: Context) => {
  const [pieceRate, beam, gateway, fitter, device] = await Promise.all([
    PieceRate.findOne(within(context)),
    Beam.findOne({
      where: { endAt: null },
      include: { association: 'loom', attributes: [], where: { factoryId: context.factory.id } },
    }),
    Gateway.findOne(within(context)),
    Member.findOne(within(context, { fitter: true })),
    Device.findOne(within(context)),
  ]);

  return {
    hasPieceRates: pieceRate !== null,
    hasBeams: beam !== null,
    hasGateways: gateway !== null,
    hasFitters: fitter !== null,
    hasSharedDevices: device !== null,
  };
};
