import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { EMULATOR_PROJECT_ID } from '@/test/support/feedbackEmulator';

const USER_ID = 'teacher';
const EXISTING_PATH = 'feedback/existing';
const PRIVILEGED_FIELDS = { ownerId: USER_ID, supporter: true, role: 'admin' };

let environment;

const CLIENTS = {
  'an anonymous client': () => environment.unauthenticatedContext(),
  'a signed-in client': () => environment.authenticatedContext('another-teacher'),
  'a client whose uid is the ownerId': () => environment.authenticatedContext(USER_ID),
  'a client with a supporter claim': () => environment.authenticatedContext(USER_ID, { supporter: true }),
  'a client with a role claim': () => environment.authenticatedContext(USER_ID, { role: 'admin' }),
};

const OPERATIONS = {
  'read feedback': (firestore) => firestore.doc(EXISTING_PATH).get(),
  'list feedback': (firestore) => firestore.collection('feedback').get(),
  'create feedback': (firestore) => firestore.doc('feedback/new').set({ ownerId: USER_ID, message: 'New' }),
  'update feedback': (firestore) => firestore.doc(EXISTING_PATH).update({ message: 'Changed' }),
  'delete feedback': (firestore) => firestore.doc(EXISTING_PATH).delete(),
  'write supporter and role': (firestore) => firestore.doc(`users/${USER_ID}`).set(PRIVILEGED_FIELDS),
};

beforeAll(async () => {
  // The SDK logs a warning for each denied write.
  setLogLevel('error');
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: { rules: readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8') },
  });
  await environment.withSecurityRulesDisabled((context) =>
    context.firestore().doc(EXISTING_PATH).set({ ownerId: USER_ID, message: 'Existing' }),
  );
});

afterAll(() => environment.cleanup());

describe.each(Object.entries(CLIENTS))('%s', (_, createContext) => {
  it.each(Object.entries(OPERATIONS))('cannot %s', async (_, runOperation) => {
    await expect(runOperation(createContext().firestore())).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});
