export const feedback = {
  title: 'Feedback',
  message: 'Message',
  placeholder: 'What went wrong, or what would help you?',
  hint: '{{length}} / {{maxLength}} · Please leave out students’ names.',
  category: 'Category (optional)',
  categories: { bug: 'Bug', idea: 'Idea', other: 'Other' },
  send: 'Send',
  history: 'Your messages',
  statuses: { queued: 'Queued', sent: 'Sent', failed: 'Failed' },
  failureReason: 'The server refused it: {{reason}}',
  queuedReasons: {
    sending: 'Sending…',
    offline: 'No connection. It will be sent when you are back online.',
    unreachable: 'The server has not confirmed it yet. Fourmark will try again.',
    noServer: 'This version cannot send feedback, so it stays on your phone.',
  },
};
