/* global jest */
// As in Playwright, CI repeats a failed test once and prints the first failure.
if (process.env.CI) jest.retryTimes(1, {logErrorsBeforeRetry: true});
