// The process that gets killed. It says when each step begins, and acknowledges it when it has returned.
import { writeSync } from 'node:fs';

import { live } from './script';

const [folder = '', first = '0'] = process.argv.slice(2);
await live(folder, Number(first), {
  before: (step) => void writeSync(1, `begin ${step}\n`),
  after: (step) => void writeSync(1, `done ${step}\n`),
});
