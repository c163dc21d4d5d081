import { api } from './api';

export const { useSpaceQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    space: build.query({ query: (id) => `/api/spaces/${id}`, providesTags: ['Space'] }),
  }),
});
