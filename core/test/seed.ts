import fc from 'fast-check';

// A fixed seed keeps runs repeatable; FC_SEED explores other inputs.
fc.configureGlobal({ seed: Number(process.env.FC_SEED ?? 20270106), numRuns: 200 });
