export const recurringRules = {};
