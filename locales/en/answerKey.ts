export const answerKey = {};
