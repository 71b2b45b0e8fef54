import { createContext } from 'react';

export const InsideSheet = createContext(false);
