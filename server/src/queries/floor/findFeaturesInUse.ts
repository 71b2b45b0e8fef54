import { within, type Context } from '../../db/context';
import { Beam } from '../../db/models/Beam';
import { Gateway } from '../../db/models/Gateway';
import { Member } from '../../db/models/Member';
import { PieceRate } from '../../db/models/PieceRate';
import { Stoppage } from '../../db/models/Stoppage';

export const hasBeams = async ({ factory, transaction }: Context) => {
  const beam = await Beam.findOne({
    where: { endAt: null },
    include: { association: 'loom', attributes: [], where: { factoryId: factory.id } },
    transaction,
  });
  return beam !== null;
};

const hasRepairs = async (context: Context) => {
  if (await Member.findOne(within(context, { fitter: true }))) return true;
  const repaired = await Stoppage.findOne({
    ...within(context),
    attributes: ['id'],
    include: { association: 'repair', attributes: [], required: true },
  });
  return repaired !== null;
};

export const findFeaturesInUse = async (context: Context) => {
  const [beams, pieceRate, gateway, repairs] = await Promise.all([
    hasBeams(context),
    PieceRate.findOne(within(context)),
    Gateway.findOne(within(context)),
    hasRepairs(context),
  ]);
  return {
    hasBeams: beams,
    hasPieceRates: pieceRate !== null,
    hasGateways: gateway !== null,
    hasRepairs: repairs,
  };
};
