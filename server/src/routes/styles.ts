import type { styleEndpoints } from '@weftwatch/domain/endpoints/styles';

import { fillFigures } from '../commands/figures/fillFigures';
import { changeStyle, voidStyleChange } from '../commands/styles/changeStyle';
import { addStyle, editStyle } from '../commands/styles/saveStyle';
import { voidBeam } from '../commands/styles/voidBeam';
import { listPastBeams } from '../queries/beams/listPastBeams';
import { listSetups } from '../queries/records/listSetups';
import { listStyles, presentStyle } from '../queries/settings/listStyles';
import { command, floorWrite, inFactory, type Handlers } from './handlers';

export const styleRoutes: Handlers<typeof styleEndpoints> = {
  'GET /styles': inFactory(async (context) => (await listStyles(context)).map(presentStyle)),
  'POST /styles': command((context, { input }) => addStyle(context, input)),
  'PATCH /styles/:id': command((context, { id, input }) => editStyle(context, id, input)),
  'POST /style-changes': floorWrite('changeStyle', (context, { input }) =>
    changeStyle(context, input),
  ),
  'POST /style-changes/:id/void': floorWrite('voidStyleChange', (context, { id, input }) =>
    voidStyleChange(context, id, input),
  ),
  'GET /setups': inFactory((context, { input }) => listSetups(context, input)),
  'GET /looms/:id/beams': inFactory(async (context, { id, input }) => {
    await fillFigures(context, { loomIds: [id] });
    return listPastBeams(context, id, input.cursor);
  }),
  'POST /beams/:id/void': floorWrite('voidBeam', (context, { id, input }) =>
    voidBeam(context, id, input.note),
  ),
};
