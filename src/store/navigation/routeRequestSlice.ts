import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: { routeName: string | null } = { routeName: null };

/** Holds the route of a pressed notification until the navigator is mounted and opens it. */
export const routeRequestSlice = createSlice({
  name: 'routeRequest',
  initialState,
  reducers: {
    requestRoute(state, action: PayloadAction<string>) {
      state.routeName = action.payload;
    },
    clearRouteRequest: () => initialState,
  },
});

export const { requestRoute, clearRouteRequest } = routeRequestSlice.actions;
