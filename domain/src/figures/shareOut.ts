/** Divides picks among some items by their weights, in whole picks, with none lost. */
export const shareOut = <T>(picks: number, items: readonly T[], weightOf: (item: T) => number) => {
  const totalWeight = items.reduce((sum, item) => sum + weightOf(item), 0);
  let weightSoFar = 0;
  let picksSoFar = 0;
  return items.map((item) => {
    weightSoFar += weightOf(item);
    const share =
      totalWeight > 0 ? Math.round(picks * (weightSoFar / totalWeight)) - picksSoFar : 0;
    picksSoFar += share;
    return { item, picks: share };
  });
};
