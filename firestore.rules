rules_version = '2';

// No client signs in, so no client owns a document. Only submitFeedback writes, through the
// Admin SDK, to which these rules do not apply.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
