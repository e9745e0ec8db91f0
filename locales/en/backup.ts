export const backup = {
  title: 'Backup and restore',
  lastBackup: 'Last backup',
  noBackup: 'None yet',
  explanation:
    'Your work is only on this phone. A backup is one file with your classes, tests, results, pictures and settings.',
  backUp: 'Back up now',
  nothingToBackUp: 'Nothing to back up yet',
  nothingToBackUpDetail: 'Coming from another phone? Choose your backup file to bring everything over.',
  chooseFile: 'Choose a backup file',
  restoreTitle: 'Restore from a backup',
  restoreDetail: 'You get a preview first',
  contents: 'On this phone',
  privacy:
    'The file holds students’ names and scores and has no password. Keep it somewhere private, outside this phone.',
  limits: 'A backup holds up to {{gigabyteCount}} GB and {{thousandCount}},000 pictures.',
  counts: {
    schools: 'Schools',
    classes: 'Classes',
    students: 'Students',
    tests: 'Tests',
    results: 'Results',
    result_pictures: 'Pictures',
  },
  progress: {
    writing: 'Preparing your backup…',
    verifying: 'Checking the file…',
    restoring: 'Restoring your data…',
    keepOpen: 'Keep Fourmark open until this finishes.',
    stillWorking: 'Wait for this to finish, or tap Cancel',
  },
  preview: {
    title: 'Backup of {{date}}',
    verified: 'The file is complete and can be restored.',
    current: 'Now',
    restored: 'Backup',
    comparison: '{{label}}: {{current}} now, {{restored}} in the backup',
    warningTitle: 'This replaces everything on this phone',
    warning: 'Your current classes, tests, results and settings are deleted. This cannot be undone.',
    replace: 'Replace my data',
    restore: 'Restore',
  },
  outcomes: {
    shared: {
      title: 'Backup file created',
      message: 'It protects you only once it is saved outside this phone, as in your cloud drive.',
    },
    restored: { title: 'Backup restored', message: 'Your classes, tests, results and settings are back.' },
    cancelled: { title: 'Cancelled', message: 'Nothing was changed.' },
    storageFull: {
      title: 'Not enough free space',
      message: 'Free some space on your phone and try again. Nothing was changed.',
    },
    tooManyPictures: {
      title: 'Too large for one backup',
      message: 'Your data is over the limit below. A backup without pictures still holds every result.',
    },
    tooManyRecords: {
      title: 'Too large for one backup',
      message:
        'Your data is over the limit even without pictures. Export and delete old tests, then try again.',
    },
    foreign: {
      title: 'This is not a Fourmark backup',
      message: 'Choose a file whose name starts with Fourmark-backup and ends in .zip. Nothing was changed.',
    },
    truncated: {
      title: 'This file is incomplete',
      message: 'The end of the backup is missing. Download or copy it again. Nothing was changed.',
    },
    damaged: {
      title: 'This file is damaged',
      message: 'Part of the backup is corrupted or was edited. Try another copy. Nothing was changed.',
    },
    oversized: {
      title: 'This file is too large',
      message: 'It is larger than any backup that Fourmark makes. Nothing was changed.',
    },
    newer: {
      title: 'This backup needs a newer Fourmark',
      message: 'Update the app, then choose the file again. Nothing was changed.',
    },
  },
  backUpWithoutPictures: 'Back up without pictures',
};
