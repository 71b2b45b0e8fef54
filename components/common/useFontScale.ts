import { useWindowDimensions } from 'react-native';

import { maxFontScales } from '@/constants/theme';

/** How much larger than usual text is drawn, for the boxes that must grow with it. */
export const useFontScale = () => Math.min(useWindowDimensions().fontScale, maxFontScales.content);
