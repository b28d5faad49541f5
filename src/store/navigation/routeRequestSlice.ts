import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: { toolsRouteName: string | null } = { toolsRouteName: null };

/** Holds the route of a pressed notification until the navigator is mounted and opens it. */
export const routeRequestSlice = createSlice({
  name: 'routeRequest',
  initialState,
  reducers: {
    requestToolsRoute(state, action: PayloadAction<string>) {
      state.toolsRouteName = action.payload;
    },
    clearRouteRequest: () => initialState,
  },
});

export const { requestToolsRoute, clearRouteRequest } = routeRequestSlice.actions;
