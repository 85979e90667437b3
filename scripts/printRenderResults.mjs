// Prints the measurements that Reassure has just written. Reassure itself prints only a comparison with a baseline.
import { readFileSync } from 'node:fs';

// The first line is metadata.
const [, ...lines] = readFileSync('.reassure/current.perf', 'utf8').trim().split('\n');
const rows = lines
  .map((line) => JSON.parse(line))
  .map(({ name, meanCount, meanDuration, stdevDuration }) => [
    name,
    { commits: Math.round(meanCount), 'mean ms': Math.round(meanDuration), 'deviation ms': Math.round(stdevDuration) },
  ]);
console.table(Object.fromEntries(rows));
