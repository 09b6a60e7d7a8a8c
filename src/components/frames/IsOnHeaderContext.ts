import {createContext} from 'react';

/** True inside the coloured header, where controls switch to their light-on-dark look. */
export const IsOnHeaderContext = createContext(false);
