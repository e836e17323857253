// Node cannot load the server's TypeScript, so an unbuilt server's worker threads start here.
import { register } from 'tsx/esm/api';

register();

export default await import('@tapak/server/worker').then((module) => module.default);
