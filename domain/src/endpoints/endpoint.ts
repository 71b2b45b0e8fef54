import type { ZodType } from 'zod';

/** Who may call. A role includes those above it, and a `user` need not have a factory. */
export type CallerKind =
  | 'anyone'
  | 'user'
  | 'operator'
  | 'supervisor'
  | 'manager'
  | 'operatorOrManager'
  | 'gateway'
  | 'device';

export interface Endpoint {
  caller: CallerKind;
  summary: string;
  /** The query of a GET, or the body of any other method. */
  input?: ZodType;
  /** In place of `input`, on an endpoint whose handler reads the body's text itself. */
  documentedInput?: ZodType;
  /** 200 unless given. */
  status?: number;
  output?: ZodType;
  /** JSON unless given. */
  mediaType?: string;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

type MethodAndPath = `${Method} /${string}`;

export type Endpoints = Record<MethodAndPath, Endpoint>;

export const splitRoute = (route: MethodAndPath) => {
  const [method = '', path = ''] = route.split(' ');
  return { method: method.toLowerCase() as Lowercase<Method>, path };
};
