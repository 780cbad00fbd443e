import {randomBytes} from 'node:crypto';

export default function setUpTestRun() {
  // Workers inherit the prefix, which separates the databases of concurrent runs.
  process.env.TEST_DATABASE_PREFIX ??= `nowish_test_${randomBytes(4).toString('hex')}`;
}
