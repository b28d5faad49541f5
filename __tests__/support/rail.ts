import { openTab } from './app';
import { LANDSCAPE_PHONE, PHONE, setWindow } from './window';

/** Leaves a screen that has no tab bar without closing it, by rotating the phone to show the rail. */
export async function openTabFromRail(name) {
  setWindow(LANDSCAPE_PHONE);
  await openTab(name);
  setWindow(PHONE);
}
