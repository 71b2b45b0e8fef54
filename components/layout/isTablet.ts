import { Dimensions } from 'react-native';

import { widths } from '@/constants/theme';

export const isTablet = () => {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= widths.tablet;
};
