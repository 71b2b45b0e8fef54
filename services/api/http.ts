import { SECOND } from '@weftwatch/domain/time';
import { create, type AxiosResponse } from 'axios';

import type { AppServices } from '../appServices';
import { ApiError, failureOf, UNREACHABLE } from './failure';
import type { ApiRequest } from './requestTo';

const TIMEOUT = 15 * SECOND;

export type Send = <Body>(request: ApiRequest<Body>) => Promise<Body>;

// A captive portal answers anything, with any status. Only our server answers in these forms.
const isOurs = ({ status, headers }: AxiosResponse) =>
  status === 204 ||
  /^(application\/json|text\/csv|application\/vnd\.openxml)/.test(String(headers['content-type']));

/** A download that is refused still arrives as bytes. */
const refusalIn = ({ status, data, config }: AxiosResponse) => {
  const body =
    config.responseType === 'arraybuffer' ? JSON.parse(new TextDecoder().decode(data)) : data;
  return failureOf({ ...body, status });
};

/** Sends one request. It resolves to the answer's body, or rejects with an `ApiError`. */
export const createHttp = ({
  apiUrl,
  httpAdapter,
}: Pick<AppServices, 'apiUrl' | 'httpAdapter'>): Send => {
  const axios = create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: TIMEOUT,
    validateStatus: null,
  });

  return async (request) => {
    const response = await axios.request(request).catch(() => null);
    if (!response || !isOurs(response)) throw new ApiError(UNREACHABLE);
    if (response.status >= 300) throw new ApiError(refusalIn(response) ?? UNREACHABLE);
    return response.data;
  };
};
