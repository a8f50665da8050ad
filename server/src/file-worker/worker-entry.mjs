// A worker thread does not inherit the TypeScript loader of the main thread.
import { require } from 'tsx/cjs/api';

export default require('./file-tasks.ts', import.meta.url).handleTask;
