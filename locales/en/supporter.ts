export const supporter = {};
