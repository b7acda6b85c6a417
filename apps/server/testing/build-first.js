// Before a test run: workers and commands are run from the bundle, as they ship.
import { run } from '../../../scripts/run.js';

export default () => run('node', ['scripts/ensure.js', 'server']);
