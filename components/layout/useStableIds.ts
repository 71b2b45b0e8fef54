import { memoize } from 'es-toolkit';
import { useState } from 'react';
import uuid from 'react-native-uuid';

/** Gives the same text the same id, so that saving again after a lost reply adds nothing twice. */
export const useStableIds = () => useState(() => memoize((_text: string) => uuid.v4()))[0];
