import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { associationInputSchema, buildAssociation } from './passkeys/association';
import { CommandError, runCommand } from './runCommand';

const USAGE =
  'Usage: npm run passkeys:associate -- --team-id <id> --fingerprint <sha256>… [--output-directory <path>]';

function parseOptions() {
  try {
    return parseArgs({
      options: {
        'team-id': { type: 'string' },
        fingerprint: { type: 'string', multiple: true },
        'output-directory': { type: 'string', default: 'out/passkeys' },
      },
    }).values;
  } catch {
    throw new CommandError(USAGE);
  }
}

runCommand(async () => {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const options = parseOptions();
  const { data: input, error } = associationInputSchema.safeParse({
    domain: process.env.PASSKEY_DOMAIN,
    appIdentifier: process.env.APP_IDENTIFIER,
    teamId: options['team-id'],
    fingerprints: options.fingerprint,
  });
  if (error) {
    throw new CommandError([...error.issues.map((issue) => issue.message), USAGE].join('\n'));
  }

  const { files, origins } = buildAssociation(input);
  const outputDirectory = path.join(options['output-directory'], '.well-known');
  mkdirSync(outputDirectory, { recursive: true });
  for (const [fileName, content] of Object.entries(files)) {
    writeFileSync(path.join(outputDirectory, fileName), `${JSON.stringify(content, null, 2)}\n`);
  }

  console.log(
    `Serve the two files in ${outputDirectory} from https://${input.domain}/.well-known/`,
  );
  console.log('as application/json, with no redirect. Then set these in functions/.env:\n');
  console.log(`PASSKEY_DOMAIN=${input.domain}`);
  console.log(`PASSKEY_ORIGINS=${origins.join(',')}`);
});
