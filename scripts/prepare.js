// Builds for `npm pack` and for an install from git. An install in the checkout itself builds nothing.
import { realpathSync } from 'node:fs';

import { ROOT, run } from './run.js';

const { npm_command: command, npm_config_local_prefix: project = ROOT } = process.env;
const inCheckout = realpathSync(project) === realpathSync(ROOT);

if (!inCheckout || ['pack', 'publish'].includes(command)) {
  // Standard output is left to npm, which prints the tarball's name there.
  run('node', ['scripts/ensure.js', 'web', 'server'], { stdio: ['ignore', process.stderr, 'inherit'] });
}
