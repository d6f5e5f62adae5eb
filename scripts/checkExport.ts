import { readFileSync, statSync } from 'node:fs';

import { findHermesBundle } from './hermesBundle';
import { CommandError, runCommand } from './runCommand';

const DEVELOPMENT_SOURCE = /^\/?(dev|test|bench|scripts)\//;

/** Checks the output of `expo export --source-maps` in the directory named by the first argument. */
runCommand(async () => {
  for (const platform of ['ios', 'android']) {
    const bundlePath = findHermesBundle(process.argv[2] ?? 'dist', platform);
    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(`${bundlePath}.map`, 'utf8'),
    );
    if (!sources.includes('/src/Root.tsx')) {
      throw new CommandError(
        `The ${platform} source map lacks /src/Root.tsx, so its paths cannot be checked.`,
      );
    }
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
    if (developmentSources.length > 0) {
      throw new CommandError(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
    }
    console.log(
      `${platform}: ${statSync(bundlePath).size} bytes, ${sources.length} modules, none from dev/.`,
    );
  }
});
