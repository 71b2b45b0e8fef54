import { within, type Context } from '../../db/context';
import { Beam } from '../../db/models/Beam';
import { Gateway } from '../../db/models/Gateway';
import { Member } from '../../db/models/Member';
import { PieceRate } from '../../db/models/PieceRate';

export const hasBeams = async ({ factory, transaction }: Context) => {
  const beam = await Beam.findOne({
    where: { endAt: null },
    include: { association: 'loom', attributes: [], where: { factoryId: factory.id } },
    transaction,
  });
  return beam !== null;
};

export const findFeaturesInUse = async (context: Context) => ({
  hasBeams: await hasBeams(context),
  hasPieceRates: (await PieceRate.findOne(within(context))) !== null,
  hasGateways: (await Gateway.findOne(within(context))) !== null,
  hasFitters: (await Member.findOne(within(context, { fitter: true }))) !== null,
});
