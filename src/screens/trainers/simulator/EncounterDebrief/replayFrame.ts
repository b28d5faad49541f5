import { createContext } from 'react';

/** The index of the frame that the replay shows. A scrub renders only the parts that read it. */
export const ReplayFrameContext = createContext(0);
