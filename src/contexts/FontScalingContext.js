import { createContext } from 'react';

/** Whether text follows the system's font scale. Only an image that leaves the phone does not. */
export const FontScalingContext = createContext(true);
