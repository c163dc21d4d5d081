import { api, onSuccess, patch, post, remove } from './api';
import { keptOffline } from './offlineCache';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    config: build.query({ query: () => '/config', ...keptOffline('config') }),
    health: build.query({ query: () => '/healthz' }),
    me: build.query({ query: () => '/api/me', providesTags: ['Me'], ...keptOffline('me') }),
    updateMe: build.mutation({
      query: (body) => patch('/api/me', body),
      invalidatesTags: onSuccess(['Me']),
    }),
    vehicles: build.query({
      query: () => '/api/vehicles',
      transformResponse: (page) => page.items,
      providesTags: ['Vehicle'],
      ...keptOffline('vehicles'),
    }),
    saveVehicle: build.mutation({
      query: ({ id, ...body }) =>
        id ? patch(`/api/vehicles/${id}`, body) : post('/api/vehicles', body),
      invalidatesTags: onSuccess(['Vehicle', 'Space', 'Quote']),
    }),
    removeVehicle: build.mutation({
      query: (id) => remove(`/api/vehicles/${id}`),
      invalidatesTags: onSuccess(['Vehicle', 'Request']),
    }),
  }),
});

export const { useUpdateMeMutation, useSaveVehicleMutation, useRemoveVehicleMutation } = accountApi;

// Many components read these at once; a minute's reuse spares a request for each.
const SHARED = { refetchOnMountOrArgChange: 60 };
export const useConfigQuery = () => accountApi.useConfigQuery(undefined, SHARED);
export const useMeQuery = () => accountApi.useMeQuery(undefined, SHARED);
export const useVehiclesQuery = () => accountApi.useVehiclesQuery(undefined, SHARED);
