import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Alert } from '@weftwatch/domain/contracts/alerts';
import type { Page } from '@weftwatch/domain/contracts/fields';
import type { Floor, FloorPlan, Tile } from '@weftwatch/domain/contracts/floor';
import { MINUTE } from '@weftwatch/domain/time';
import { uniqBy } from 'es-toolkit';

import type { OpenFloorStop } from '../floor/floorStops';
import { writeSent } from './outbox';

/** The last that the server said about the floor. It is what the app opens on with no network. */
export interface Snapshot {
  /** `null` until the floor has been fetched once. */
  plan: Omit<FloorPlan, 'floorStops'> | null;
  tiles: Record<string, Tile>;
  floorStops: OpenFloorStop[];
  /** What retired looms add to the run that holds `asOf`. */
  retired: Floor['retired'] & { asOf: number };
  /** The open and acknowledged ones. */
  alerts: Page<Alert>;
  alertPages: number;
  updatedAt: number;
}

const initialState: Snapshot = {
  plan: null,
  tiles: {},
  floorStops: [],
  retired: { picks: 0, capacity: 0, uncountedCapacity: 0, asOf: 0 },
  alerts: { items: [], nextCursor: null },
  alertPages: 1,
  updatedAt: 0,
};

/** Replies, fetches and the socket overtake one another, so an older tile can arrive later. */
const newerOf = (known: Tile | undefined, arrived: Tile) => {
  if (!known || arrived.revision > known.revision) return arrived;
  const readLaterBy = Date.parse(arrived.asOf) - Date.parse(known.asOf);
  // They overtake by seconds, so a larger difference has another cause.
  const wasDatabaseRestored = readLaterBy > MINUTE;
  const wasClockPutBack = readLaterBy <= -MINUTE;

  if (arrived.revision < known.revision) return wasDatabaseRestored ? arrived : known;
  return readLaterBy >= 0 || wasClockPutBack ? arrived : known;
};

const keepNewer = (tiles: Snapshot['tiles'], arrived: Tile[]) => {
  for (const tile of arrived) tiles[tile.id] = newerOf(tiles[tile.id], tile);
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
        alertPages: state.alertPages,
        updatedAt,
        tiles: Object.fromEntries(tiles),
        retired: { ...floor.retired, asOf: updatedAt },
      };
    },

    tilesArrived: ({ tiles }, { payload }: PayloadAction<Tile[]>) => keepNewer(tiles, payload),

    alertsArrived: ({ alerts }, { payload }: PayloadAction<Alert[]>) => {
      alerts.items = mergeAlerts(alerts.items, payload);
    },

    alertPageArrived: (state, { payload }: PayloadAction<Page<Alert>>) => {
      state.alerts = { ...payload, items: mergeAlerts(state.alerts.items, payload.items) };
      state.alertPages += 1;
    },

    stillCurrent: (state, { payload }: PayloadAction<number>) => {
      state.updatedAt = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(writeSent, (state, { payload }) => {
      state.floorStops = payload.floorStops;
      keepNewer(state.tiles, payload.tiles);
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
