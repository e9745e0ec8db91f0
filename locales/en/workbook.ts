export const workbook = {
  // Excel refuses a sheet name that has more than 31 characters, or any of : \ / ? * [ ]
  sheets: { ranking: 'Ranking', frequency: 'Frequency', answers: 'Answers' },
  classFileName: 'overall ranking',
  rank: 'Rank',
  number: 'Number',
  name: 'Name',
  score: 'Score',
  className: 'Class',
  group: 'Group',
  note: 'Note',
  question: 'Question',
  key: 'Key',
  sheetCount: 'Sheets',
  percentage: '{{answer}} %',
  meanScore: 'Mean score',
  answerKey: 'Answer key',
};
