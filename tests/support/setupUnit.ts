import { configureGlobal } from 'fast-check';

import './networkGuard';

configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20270110), numRuns: 200 });
