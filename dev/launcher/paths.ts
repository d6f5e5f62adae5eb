import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Ignored by Git. Not a dot directory, because the Functions emulator does not watch those. */
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'out');

export function getPackageBinary(name: string): string {
  return path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);
}
