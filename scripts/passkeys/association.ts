import { z } from 'zod';

export const associationInputSchema = z.object({
  domain: z.hostname('PASSKEY_DOMAIN must be a host name, such as example.org.').toLowerCase(),
  appIdentifier: z
    .string('APP_IDENTIFIER is not set. See .env.example.')
    .regex(/^\w+(\.\w+)+$/, 'APP_IDENTIFIER must be a reverse domain, such as org.example.app.'),
  teamId: z
    .string('--team-id is required: the 10 characters of the Apple team.')
    .trim()
    .toUpperCase()
    .regex(/^[A-Z0-9]{10}$/, '--team-id must be 10 letters and digits.'),
  /** Read as hexadecimal digits, with or without the colons that keytool prints. */
  fingerprints: z.array(
    z
      .string()
      .overwrite((text) => text.replace(/[\s:]/g, '').toUpperCase())
      .regex(/^[0-9A-F]{64}$/, '--fingerprint must be a SHA-256 hash of 32 hexadecimal bytes.'),
    '--fingerprint is required, once for each Android signing certificate.',
  ),
});

export function buildAssociation({
  domain,
  appIdentifier,
  teamId,
  fingerprints,
}: z.output<typeof associationInputSchema>) {
  const assetLink = {
    relation: [
      'delegate_permission/common.handle_all_urls',
      'delegate_permission/common.get_login_creds',
    ],
    target: {
      namespace: 'android_app',
      package_name: appIdentifier,
      sha256_cert_fingerprints: fingerprints.map((digits) => digits.replace(/(..)(?!$)/g, '$1:')),
    },
  };
  const androidOrigins = fingerprints.map(
    (digits) => `android:apk-key-hash:${Buffer.from(digits, 'hex').toString('base64url')}`,
  );
  return {
    files: {
      'apple-app-site-association': { webcredentials: { apps: [`${teamId}.${appIdentifier}`] } },
      'assetlinks.json': [assetLink],
    },
    origins: [`https://${domain}`, ...androidOrigins],
  };
}
