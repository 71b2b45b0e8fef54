import type { InputOf, OutputOf, Route } from '@weftwatch/domain/endpoints/all';
import { splitRoute } from '@weftwatch/domain/endpoints/endpoint';
import type { AxiosRequestConfig } from 'axios';

/** A request that knows the type of its answer. `answer` is never set. */
export type ApiRequest<Answer> = AxiosRequestConfig & { answer?: Answer };

/** The request for one of the domain's endpoints. */
export const requestTo = <R extends Route>(
  route: R,
  input?: InputOf<R>,
  pathId = '',
): ApiRequest<OutputOf<R>> => {
  const { method, path } = splitRoute(route);
  return {
    method: method.toUpperCase(),
    url: path.replace(':id', pathId),
    [method === 'get' ? 'params' : 'data']: input,
  };
};

export const withBearer = <Answer>(
  request: ApiRequest<Answer>,
  token: string,
): ApiRequest<Answer> => ({
  ...request,
  headers: { Authorization: `Bearer ${token}` },
});
