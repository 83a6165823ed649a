export const charges = {};
