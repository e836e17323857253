import { z } from 'zod';

// zod compiles parsers with `new Function`, which the Content Security Policy forbids. A schema
// reads this setting when it is defined, so an entry imports this module before any other.
z.config({ jitless: true });
