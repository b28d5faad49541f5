import type {
  NavigationAction,
  ParamListBase,
  Router,
  StackNavigationState,
} from '@react-navigation/native';

type StackState = StackNavigationState<ParamListBase>;
type StackRoute = StackState['routes'][number] & {
  /** The unmounted routes between this route and the mounted one below it, oldest first. */
  evictedRoutes?: StackRoute[];
};

/** How many routes at the top of a stack always stay mounted. */
export const RETAINED_ROUTE_COUNT = 5;

/** Pages that link to each other without end, and that their parameters alone can rebuild. */
const EVICTABLE_ROUTE_NAMES: string[] = [
  'RuleDetail',
  'Glossary',
  'VesselLights',
  'ShapeDetail',
  'BuoyDetail',
  'FlagDetail',
  'SoundDetail',
  'DistressSignals',
] satisfies (keyof ReactNavigation.RootParamList)[];

/** Dispatched after a transition, so that a link does not wait for a hidden route to unmount. */
export const EVICT_ACTION = { type: 'EVICT' };

function evictDeepRoute(routes: StackRoute[], retainedCount: number): StackRoute[] {
  const index = routes.length - 1 - retainedCount;
  const route = routes[index];
  const nextRoute = routes[index + 1];
  if (!route || !nextRoute || !EVICTABLE_ROUTE_NAMES.includes(route.name)) return routes;
  const evictedRoutes = [route, ...(nextRoute.evictedRoutes ?? [])];
  return [...routes.slice(0, index), { ...nextRoute, evictedRoutes }, ...routes.slice(index + 2)];
}

/** Remounts the route to which Back leads, if it was evicted. */
function restorePreviousRoute(routes: StackRoute[]): StackRoute[] {
  const topRoute = routes.at(-1);
  if (!topRoute?.evictedRoutes?.length) return routes;
  return [
    ...routes.slice(0, -1),
    ...topRoute.evictedRoutes.slice(-1),
    { ...topRoute, evictedRoutes: topRoute.evictedRoutes.slice(0, -1) },
  ];
}

/** Bounds the reference pages that a stack keeps mounted. Back still visits every page. */
export function createBoundedRouter<Action extends NavigationAction>(
  stackRouter: Router<StackState, Action>,
): Partial<Router<StackState, Action>> {
  return {
    getStateForAction(state, action, options) {
      const isEviction = action.type === EVICT_ACTION.type;
      const nextState = isEviction ? state : stackRouter.getStateForAction(state, action, options);
      if (nextState?.stale !== false) return nextState;
      // Other actions keep the bound too, since an interrupted transition has no end event.
      const retainedCount = isEviction ? RETAINED_ROUTE_COUNT : RETAINED_ROUTE_COUNT + 1;
      const routes = restorePreviousRoute(evictDeepRoute(nextState.routes, retainedCount));
      if (routes === nextState.routes) return nextState;
      return { ...nextState, routes, index: routes.length - 1 };
    },
  };
}
