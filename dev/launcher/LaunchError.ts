/** A failure that the developer can fix. Its message says how, so it is printed without a stack. */
export class LaunchError extends Error {
  override name = 'LaunchError';
}
