import { defineString } from 'firebase-functions/params';

export const passkeyDomain = defineString('PASSKEY_DOMAIN', {
  description: 'The domain that serves the association files. Password managers show it.',
});

const passkeyOrigins = defineString('PASSKEY_ORIGINS', {
  description: 'Comma-separated origins of the app, as printed by `npm run passkeys:associate`.',
});

/** ES256 and RS256. The library's default list depends on its version and runtime. */
export const ALGORITHM_IDS = [-7, -257];

export function getExpectedOrigins(): string[] {
  return passkeyOrigins
    .value()
    .split(',')
    .map((origin) => origin.trim());
}
