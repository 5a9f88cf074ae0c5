import fc from 'fast-check';

// A fixed seed makes a failure repeatable; PROPERTY_SEED explores other cases.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 20_270_106) });
