import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Returns the entries whose screen is registered in the current stack, each with `open`. */
export function useMenuEntries<Entry extends { routeName: string }>(entries: readonly Entry[]) {
  const navigation = useAppNavigation();
  const routeNames: string[] = navigation.getState().routeNames;
  return entries
    .filter(entry => routeNames.includes(entry.routeName))
    .map(entry => ({ ...entry, open: () => navigation.navigate(entry.routeName as never) }));
}
