export const supporter = {
  title: 'Donate',
  inviteTitle: 'Support Fourmark',
  inviteMessage: 'Grading is free, always. Any donation supports development and unlocks two extras.',
  thanksTitle: 'You are a supporter',
  thanksMessage: 'Thank you for helping Fourmark grow. Both extras are unlocked.',
  sheetImages: 'Sheet images',
  sheetImagesDetail: 'Keep a picture of each scanned sheet with its result',
  answerExport: 'Answer sheets in exports',
  answerExportDetail: 'Every student’s answers, question by question',
  options: 'Choose a donation',
  restore: 'Restore purchases',
  loading: 'Contacting the store',
  noStoreTitle: 'No store is connected',
  noStoreMessage:
    'This version of Fourmark cannot take donations. Everything but the two extras works without one.',
  unreachableTitle: 'The store cannot be reached',
  unreachableMessage: 'Check your connection. Your supporter status stays as it is.',
  outcomes: {
    waiting: { title: 'Waiting for the store', message: 'This can take a moment.' },
    purchased: { title: 'Thank you for your donation', message: 'The extras are ready to use.' },
    cancelled: { title: 'Donation cancelled', message: 'You were not charged.' },
    failed: {
      title: 'The store reported a problem',
      message: 'Try again. If you were charged, tap Restore purchases.',
    },
    notStored: {
      title: 'Your phone’s storage is full',
      message: 'Free some space, then tap Restore purchases.',
    },
    restored: { title: 'Purchases restored', message: 'The extras are ready to use.' },
    nothingToRestore: { title: 'Nothing to restore', message: 'The store has no donation for this account.' },
  },
};
