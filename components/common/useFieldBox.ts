import { useContext } from 'react';

import { palette, sizes, spacing, typeScale } from '@/constants/theme';

import { InsideSheet } from './InsideSheet';
import { useFontScale } from './useFontScale';

/** A field's fill, which stands out from the page or the sheet, and the height its text needs. */
export const useFieldBox = (lines = 1) => {
  const insideSheet = useContext(InsideSheet);
  const textHeight = lines * typeScale.body.lineHeight * useFontScale();

  return {
    backgroundColor: insideSheet ? palette.page : palette.surface,
    height: Math.max(sizes.input, textHeight + spacing.lg),
  };
};
