import path from 'node:path';

import type { BuildOptions } from 'esbuild';

/** Bundles everything but the two runtime dependencies, so that a deploy needs no workspace. */
export function getFunctionsBuildOptions(outputDirectory: string): BuildOptions {
  return {
    entryPoints: [path.resolve(__dirname, '../functions/src/index.ts')],
    outfile: path.join(outputDirectory, 'lib/index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: ['firebase-admin', 'firebase-functions'],
    logLevel: 'warning',
  };
}
