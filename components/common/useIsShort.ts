import { useWindowDimensions } from 'react-native';

import { sizes } from '@/constants/theme';

/** Whether the screen is too short for a full keypad with anything above it. */
export const useIsShort = () => useWindowDimensions().height < sizes.shortScreen;
