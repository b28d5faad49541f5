import { createContext, useState, type ReactNode } from 'react';
import { SetTabBarVisibleContext } from '../components/frame/TabBarSlot';

export const IsTabBarVisibleContext = createContext(false);

/** Connects the `TabBarSlot` of the screen in front to the tab bar. */
export function TabBarVisibility({ children }: { children: ReactNode }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <SetTabBarVisibleContext value={setIsVisible}>
      <IsTabBarVisibleContext value={isVisible}>{children}</IsTabBarVisibleContext>
    </SetTabBarVisibleContext>
  );
}
