// Loaded into a real server process with --import. It leaves its peak resident
// memory in MB, which counts what sharp takes outside the heap too.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

process.on('exit', () =>
  writeFileSync(
    join(process.env.DATA_DIR, 'peak-memory'),
    String(Math.round(process.resourceUsage().maxRSS / 1024)),
  ),
);
