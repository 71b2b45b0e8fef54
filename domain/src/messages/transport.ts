export const refusals = {};

export const problems = {};
