import path from 'node:path';

import { buildSync } from 'esbuild';

import { getFunctionsBuildOptions } from './functionsBundle';

buildSync(getFunctionsBuildOptions(path.resolve(__dirname, '../functions')));
