import { api } from '@/services/api/api';
import { call } from '@/services/api/calls';

export const { useToDoQuery } = api.injectEndpoints({
  endpoints: (build) => ({ toDo: build.query(call('GET /to-do')) }),
});
