/** The build has no app store connection. */
export class NoStoreError extends Error {
  name = 'NoStoreError';
}
