const MOST_STEPS = 4;

/** Round, whole values for an axis, from 0 to the first that is at or above `highest`. */
export const valueTicks = (highest: number) => {
  const reach = Math.max(highest, 1);
  const leastStep = Math.max(reach / MOST_STEPS, 1);
  const magnitude = 10 ** Math.floor(Math.log10(leastStep));
  const roundSteps = [1, 2, 2.5, 5].map((factor) => factor * magnitude).filter(Number.isInteger);
  const step = roundSteps.find((candidate) => candidate >= leastStep) ?? 10 * magnitude;

  return Array.from({ length: Math.ceil(reach / step) + 1 }, (_, index) => index * step);
};
