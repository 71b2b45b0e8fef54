import type { z } from 'zod';

import { accountEndpoints } from './accounts';
import { crewEndpoints } from './crew';
import { earningsEndpoints } from './earnings';
import { floorEndpoints } from './floor';
import { recordEndpoints } from './records';
import { reportEndpoints } from './reports';
import { scheduleEndpoints } from './schedule';
import { settingsEndpoints } from './settings';
import { styleEndpoints } from './styles';

/** The whole API. The server's routes, the OpenAPI document and the app's calls follow from it. */
export const endpoints = {
  ...accountEndpoints,
  ...crewEndpoints,
  ...settingsEndpoints,
  ...scheduleEndpoints,
  ...floorEndpoints,
  ...recordEndpoints,
  ...styleEndpoints,
  ...reportEndpoints,
  ...earningsEndpoints,
};

/** A method and a path, such as "GET /looms/:id". */
export type Route = keyof typeof endpoints;

export const allRoutes = Object.keys(endpoints) as Route[];

type EndpointOf<R extends Route> = (typeof endpoints)[R];

export type CallerOf<R extends Route> = EndpointOf<R>['caller'];

export type InputOf<R extends Route> =
  EndpointOf<R> extends { input: infer Schema } ? z.infer<Schema> : void;

export type OutputOf<R extends Route> =
  EndpointOf<R> extends { output: infer Schema } ? z.infer<Schema> : void;

/** The `:id` of a route whose path has one. */
export type PathIdOf<R extends Route> = R extends `${string}:id${string}`
  ? { id: string }
  : unknown;
