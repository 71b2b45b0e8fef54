import { accounts } from './001-accounts';
import { schedule } from './002-schedule';
import { looms } from './003-looms';
import { records } from './004-records';
import { gateways } from './005-gateways';
import { figures } from './006-figures';
import { alerts } from './007-alerts';
import { credentials } from './008-credentials';
import { revisions } from './009-revisions';
import { keptRecords } from './010-kept-records';
import { gatewayStates } from './011-gateway-states';
import { crew } from './012-crew';
import { styles } from './013-styles';
import { earnings } from './014-earnings';
import { alertsAndBriefs } from './015-alerts-and-briefs';
import { figureSums } from './016-figure-sums';
import { widerSums } from './017-wider-sums';

/** In order. A released migration never changes: add another. */
export const migrations = {
  '001-accounts': accounts,
  '002-schedule': schedule,
  '003-looms': looms,
  '004-records': records,
  '005-gateways': gateways,
  '006-figures': figures,
  '007-alerts': alerts,
  '008-credentials': credentials,
  '009-revisions': revisions,
  '010-kept-records': keptRecords,
  '011-gateway-states': gatewayStates,
  '012-crew': crew,
  '013-styles': styles,
  '014-earnings': earnings,
  '015-alerts-and-briefs': alertsAndBriefs,
  '016-figure-sums': figureSums,
  '017-wider-sums': widerSums,
};
