import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/https';

import { handleFeedbackRequest } from './handleFeedbackRequest';

/** Phones send no Origin header. The only browser client is the preview on a developer's machine. */
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

initializeApp();

export const submitFeedback = onRequest(
  { region: 'europe-west1', invoker: 'public', cors: LOOPBACK_ORIGIN, maxInstances: 2, timeoutSeconds: 30 },
  handleFeedbackRequest,
);
