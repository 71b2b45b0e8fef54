import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Alert } from '@weftwatch/domain/contracts/alerts';
import type { Page } from '@weftwatch/domain/contracts/fields';
import type { Floor, FloorPlan, Tile } from '@weftwatch/domain/contracts/floor';
import { MINUTE } from '@weftwatch/domain/time';
import { uniqBy } from 'es-toolkit';

import type { OpenFloorStop } from '../floor/floorStops';
import { writeSent } from './outbox';

/** A guess is this phone's own idea of a tile, from a sent write until the next fetch. */
type HeldTile = Tile & { isGuess?: true };

/** The last that the server said about the floor. It is what the app opens on with no network. */
export interface Snapshot {
  /** `null` until the floor has been fetched once. */
  plan: Omit<FloorPlan, 'floorStops'> | null;
  tiles: Record<string, HeldTile>;
  floorStops: OpenFloorStop[];
  /** What retired looms add to the run that holds `asOf`. */
  retired: Floor['retired'] & { asOf: number };
  /** The open and acknowledged ones. */
  alerts: Page<Alert>;
  updatedAt: number;
}

const initialState: Snapshot = {
  plan: null,
  tiles: {},
  floorStops: [],
  retired: { picks: 0, capacity: 0, asOf: 0 },
  alerts: { items: [], nextCursor: null },
  updatedAt: 0,
};

/** Answers overtake each other by seconds. A larger lead means the server's clock was put back. */
const newerOf = (held: HeldTile | undefined, arrived: Tile) => {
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
      const { floor, alerts } = action.payload;
      const { floorStops, ...plan } = action.payload.plan;
      const updatedAt = Date.parse(floor.serverTime);
      // Reading through the draft would make a proxy for every tile.
      const held = original(state)?.tiles ?? {};
      const tiles = floor.looms.map((tile) => [tile.id, newerOf(held[tile.id], tile)]);
      return {
        plan,
        floorStops,
        alerts,
        updatedAt,
        tiles: Object.fromEntries(tiles),
        retired: { ...floor.retired, asOf: updatedAt },
      };
    },

    tilesArrived: ({ tiles }, { payload }: PayloadAction<Tile[]>) => {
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
  extraReducers: (builder) =>
    builder.addCase(writeSent, (state, { payload }) => {
      state.floorStops = payload.floorStops;
      for (const tile of Object.values(payload.tiles))
        state.tiles[tile.id] = { ...tile, isGuess: true };
    }),
});

export const {
  snapshotRestored,
  floorFetched,
  tilesArrived,
  alertsArrived,
  alertPageArrived,
  stillCurrent,
} = snapshotSlice.actions;
