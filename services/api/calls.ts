import type { Page } from '@weftwatch/domain/contracts/fields';
import type { InputOf, OutputOf, PathIdOf, Route } from '@weftwatch/domain/endpoints/all';

import { requestTo } from './requestTo';

// These define RTK Query's endpoints from the domain's, so that their types are declared once.

/** A hook's argument: the endpoint's input, with the `id` of its path if it has one. */
type ArgumentOf<R extends Route> =
  PathIdOf<R> extends { id: string }
    ? { id: string } & (InputOf<R> extends void ? unknown : InputOf<R>)
    : InputOf<R>;

const requestWith = <R extends Route>(route: R, argument: unknown) => {
  if (!route.includes(':id')) return requestTo(route, argument as InputOf<R>);
  const { id, ...input } = argument as { id: string };
  return requestTo(route, input as InputOf<R>, id);
};

export const call = <R extends Route>(route: R) => ({
  query: (argument: ArgumentOf<R>) => requestWith(route, argument),
  transformResponse: (answer: OutputOf<R>) => answer,
});

/** For a list that is read a page at a time. */
export const callByPage = <R extends Route>(route: R) => ({
  infiniteQueryOptions: {
    initialPageParam: null as string | null,
    getNextPageParam: (page: OutputOf<R> & Page<unknown>) => page.nextCursor,
  },
  query: ({
    queryArg,
    pageParam,
  }: {
    queryArg: ArgumentOf<R> & object;
    pageParam: string | null;
  }) => requestWith(route, { ...queryArg, cursor: pageParam }),
  transformResponse: (answer: OutputOf<R>) => answer,
});

/** Adds a record or, given its id, changes it. */
export const addOrEdit = <Add extends Route, Edit extends Route>(add: Add, edit: Edit) => ({
  query: (argument: (InputOf<Add> & { id?: undefined }) | (InputOf<Edit> & { id: string })) =>
    requestWith(argument.id ? edit : add, argument),
  transformResponse: (answer: OutputOf<Edit>) => answer,
});
