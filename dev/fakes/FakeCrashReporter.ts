import type {CrashReporter} from '../../src/platform/CrashReporter';

export class FakeCrashReporter implements CrashReporter {
  readonly errors: unknown[] = [];

  reportError = (error: unknown): void => {
    this.errors.push(error);
  };
}
