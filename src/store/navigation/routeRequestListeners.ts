import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import { requestRoute } from './routeRequestSlice';

export function startRouteRequestListeners(store: AppStore, { notifications }: Services): void {
  notifications.addEventListener(({ type, routeName }) => {
    if (type === 'press') store.dispatch(requestRoute(routeName));
  });
}
