export const printedForm = {};
