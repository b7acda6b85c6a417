// Runs Expo's command line on the app, with its hosted services turned off.
import { run } from './run.js';

run('expo', process.argv.slice(2), { cwd: 'apps/mobile' });
