export const recovery = {
  shareFile: 'Share the data file',
  retryFailed: 'Fourmark still cannot start',
  damaged: {
    title: 'Your data file is damaged',
    message:
      'Fourmark cannot read part of it, and has left it as it is. Share a copy to a safe place: it can often be repaired.',
    advice:
      'To go back to a backup, share the data file first. Then reinstall Fourmark and restore the backup from Settings.',
  },
  newer: {
    title: 'Update Fourmark',
    message:
      'A newer version of Fourmark saved your data, and this version cannot read it. Nothing was changed.',
    advice: 'Update the app from the store. Do not uninstall it, because that deletes your data.',
  },
  storageFull: {
    title: 'Your phone’s storage is full',
    message: 'Fourmark needs a little free space to start. Nothing was changed.',
    advice:
      'Delete a few videos or apps that you no longer use, then tap Retry. Do not clear Fourmark’s data.',
  },
  unexpected: {
    title: 'Something went wrong',
    message: 'Fourmark had to stop. Everything that you saved is still on this phone.',
    advice: 'If this keeps happening, share the data file to a safe place and check the store for an update.',
  },
};
