import { createContext } from 'react';

/** True in a page's first frame, in which its content is still transparent. */
export const FirstFrameContext = createContext(false);
