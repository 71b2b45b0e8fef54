/** The screens that every picture is taken on, in points. */
export const screenSizes = {
  'small-phone': { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  'tablet-portrait': { width: 820, height: 1180 },
  'tablet-landscape': { width: 1180, height: 820 },
};
