// Stops with one line on a Node that the app's libraries do not run on. Import it before anything else.
import { readFileSync } from 'node:fs';

const { engines } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));

const [major, minor, patch] = process.versions.node.split('.').map(Number);

/** `range` is as `^20.19.4` or `>=24.3.0`. No library can be used, as this also runs before an install. */
function isWithin(range) {
  const [leastMajor, leastMinor, leastPatch] = range.match(/\d+/g).map(Number);
  if (major !== leastMajor) return major > leastMajor && range.includes('>=');
  return (minor - leastMinor || patch - leastPatch) >= 0;
}

if (!engines.node.split('||').some(isWithin)) {
  console.error(`Ai Question Bank needs Node ${engines.node}, and this is ${process.versions.node}.`);
  process.exit(1);
}
