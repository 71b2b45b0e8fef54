import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';

import { failureOf, type Failure } from './failure';
import type { Send } from './http';

export interface ThunkExtra {
  send: Send;
  /** Called after a change, which the floor should show even while the socket is down. */
  onChanged(): void;
}

const baseQuery: BaseQueryFn<AxiosRequestConfig, unknown, Failure> = async (request, { extra }) => {
  const { send, onChanged } = extra as ThunkExtra;
  try {
    const data = await send(request);
    if (request.method !== 'GET') onChanged();
    return { data };
  } catch (error) {
    const failure = failureOf(error);
    if (!failure) throw error;
    return { error: failure };
  }
};

/** What a change of settings can outdate. */
export const settingsTags = [
  'Loom',
  'Looms',
  'Shifts',
  'DaysOff',
  'StopReasons',
  'DefectTypes',
  'Members',
  'Invites',
  'Gateways',
  'Devices',
  'Styles',
  'Earnings',
  'AlertRules',
  'Alerts',
  'Assignments',
] as const;

/** What is fetched on demand. Each feature adds its endpoints in its own `services/api.ts`. */
export const api = createApi({
  baseQuery,
  tagTypes: [...settingsTags, 'Reports', 'Checks'],
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
