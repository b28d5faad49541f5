import { CommonActions, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { clearRouteRequest } from '../store/navigation/routeRequestSlice';
import { toolsScreens } from './stacks/toolsStack';

/** Opens each requested route. Returns props for the `NavigationContainer`. */
export function useRouteRequests() {
  const dispatch = useAppDispatch();
  const ref = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const routeName = useAppSelector(state => state.routeRequest.routeName);

  useEffect(() => {
    if (!isReady || routeName === null) return;
    if (routeName === 'StudyHome') {
      ref.dispatch(CommonActions.navigate('StudyTab', { screen: routeName, pop: true }));
    } else {
      // A notification from an earlier release can name a route that no longer exists.
      const screen = routeName in toolsScreens ? routeName : 'ToolsHome';
      ref.dispatch(CommonActions.navigate('ToolsTab', { screen, initial: false, pop: true }));
    }
    dispatch(clearRouteRequest());
  }, [dispatch, isReady, ref, routeName]);

  return { ref, onReady: () => setIsReady(true) };
}
