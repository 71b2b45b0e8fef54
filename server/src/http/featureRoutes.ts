import { accountRoutes } from '../accounts/routes';
import { alertRoutes } from '../alerts/routes';
import { assignmentRoutes } from '../assignments/routes';
import { beamRoutes } from '../beams/routes';
import { dayOffRoutes } from '../daysOff/routes';
import { defectTypeRoutes } from '../defectTypes/routes';
import { factoryRoutes } from '../factory/routes';
import { floorRoutes } from '../floor/routes';
import { floorStopRoutes } from '../floorStops/routes';
import { gatewayRoutes } from '../gateways/routes';
import { inviteRoutes } from '../invites/routes';
import { loomRoutes } from '../looms/routes';
import { memberRoutes } from '../members/routes';
import { productionRoutes } from '../production/routes';
import { qualityRoutes } from '../quality/routes';
import { reportRoutes } from '../reports/routes';
import { shiftRoutes } from '../shifts/routes';
import { stoppageRoutes } from '../stoppages/routes';
import { stopReasonRoutes } from '../stopReasons/routes';

/** Each feature's routes. Every route checks its own caller. */
export const featureRoutes = [
  accountRoutes,
  alertRoutes,
  assignmentRoutes,
  beamRoutes,
  dayOffRoutes,
  defectTypeRoutes,
  factoryRoutes,
  floorRoutes,
  floorStopRoutes,
  gatewayRoutes,
  inviteRoutes,
  loomRoutes,
  memberRoutes,
  productionRoutes,
  qualityRoutes,
  reportRoutes,
  shiftRoutes,
  stoppageRoutes,
  stopReasonRoutes,
];
