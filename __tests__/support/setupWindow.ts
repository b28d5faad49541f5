import { PHONE, setWindow } from './window';

// The preset's window is 750 wide with 200% text, which the app lays out as a tablet.
beforeEach(() => setWindow(PHONE));
