import {z} from 'zod';

// zod probes `new Function` when it builds a schema, which the content security
// policy reports as a violation. Import this module before any schema.
z.config({jitless: true});
