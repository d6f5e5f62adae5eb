import { readdirSync } from 'node:fs';
import path from 'node:path';

import { CommandError } from './runCommand';

/** The path of the bytecode that `expo export` wrote for `platform`. */
export function findHermesBundle(exportDirectory: string, platform: string): string {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.hbc'));
  if (!bundleName) throw new CommandError(`${bundleDirectory} holds no Hermes bundle.`);
  return path.join(bundleDirectory, bundleName);
}
