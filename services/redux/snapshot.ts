import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Alert } from '@weftwatch/domain/contracts/alerts';
import type { Page } from '@weftwatch/domain/contracts/fields';
import type { Floor, FloorPlan, Tile } from '@weftwatch/domain/contracts/floor';
import { MINUTE } from '@weftwatch/domain/time';
import { uniqBy } from 'es-toolkit';

/** A guess is this phone's own idea of a tile, after a write that it has sent. */
type HeldTile = Tile & { isGuess?: true };

/** The last that the server said about the floor. It is what the app opens on with no network. */
export interface Snapshot {
  /** `null` until the floor has been fetched once. */
  plan: FloorPlan | null;
  tiles: Record<string, HeldTile>;
  /** What retired looms add to the run that holds `asOf`. */
  retired: Floor['retired'] & { asOf: number };
  /** The open and acknowledged ones. */
  alerts: Page<Alert>;
  updatedAt: number;
}

const initialState: Snapshot = {
  plan: null,
  tiles: {},
  retired: { picks: 0, capacity: 0, asOf: 0 },
  alerts: { items: [], nextCursor: null },
  updatedAt: 0,
};

/** Answers overtake each other by seconds. A larger lead means the server's clock was put back. */
const newerOf = (held: HeldTile | undefined, arrived: HeldTile) => {
  const lead = held && !held.isGuess ? Date.parse(held.asOf) - Date.parse(arrived.asOf) : 0;
  return held && lead > 0 && lead < MINUTE ? held : arrived;
};

const mergeAlerts = (held: Alert[], arrived: Alert[]) =>
  uniqBy([...arrived, ...held], (alert) => alert.id)
    .filter((alert) => alert.state !== 'resolved')
    .sort((a, b) => b.position - a.position);

export const snapshotSlice = createSlice({
  name: 'snapshot',
  initialState,
  reducers: {
    snapshotRestored: (_state, { payload }: PayloadAction<Snapshot | null>) =>
      payload ?? initialState,

    floorFetched: (
      state,
      action: PayloadAction<{ floor: Floor; plan: FloorPlan; alerts: Page<Alert> }>,
    ) => {
      const { floor, plan, alerts } = action.payload;
      const updatedAt = Date.parse(floor.serverTime);
      const tiles = floor.looms.map((tile) => [tile.id, newerOf(state.tiles[tile.id], tile)]);
      return {
        plan,
        alerts,
        updatedAt,
        tiles: Object.fromEntries(tiles),
        retired: { ...floor.retired, asOf: updatedAt },
      };
    },

    tilesArrived: ({ tiles }, { payload }: PayloadAction<HeldTile[]>) => {
      for (const tile of payload) tiles[tile.id] = newerOf(tiles[tile.id], tile);
    },

    alertsArrived: ({ alerts }, { payload }: PayloadAction<Alert[]>) => {
      alerts.items = mergeAlerts(alerts.items, payload);
    },

    alertPageArrived: ({ alerts }, { payload }: PayloadAction<Page<Alert>>) => {
      alerts.items = mergeAlerts(alerts.items, payload.items);
      alerts.nextCursor = payload.nextCursor;
    },

    stillCurrent: (state, { payload }: PayloadAction<number>) => {
      state.updatedAt = payload;
    },
  },
});

export const {
  snapshotRestored,
  floorFetched,
  tilesArrived,
  alertsArrived,
  alertPageArrived,
  stillCurrent,
} = snapshotSlice.actions;
