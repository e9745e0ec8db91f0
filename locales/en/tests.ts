export const tests = {
  create: 'Create a test',
  search: 'Search tests',
  allClasses: 'All classes',
  noClass: {
    title: 'Start with a class',
    message: 'Every test belongs to a class. Add one, then create your first test.',
    schoolMessage: 'Every test belongs to a class. Add your school first, then its classes.',
    addSchool: 'Add a school',
    addClass: 'Add a class',
  },
  noTest: {
    title: 'No tests yet',
    message: 'Choose a form, enter the answer key, and you are ready to scan.',
  },
  noMatch: {
    title: 'No test matches',
    message: 'Check the spelling, or search by the name of a class.',
    action: 'Show all tests',
  },
  actions: {
    editDetails: 'Edit details',
    answerKey: 'Answer key',
    duplicate: 'Duplicate',
    form: 'Form and named sheets',
    manualEntry: 'Enter a sheet manually',
    delete: 'Delete test',
  },
  deletion: {
    title: 'Delete “{{name}}”?',
    message: 'This also deletes {{keys}}. It cannot be undone.',
    messageWithResults: 'This also deletes {{keys}} and {{results}}. It cannot be undone.',
    keyCount_one: '{{count}} answer key',
    keyCount_other: '{{count}} answer keys',
    done: 'Test deleted',
  },
};
