import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { getPackageBinary, ROOT_DIRECTORY } from '../../dev/launcher/paths';

const UPLOAD_FINGERPRINT = Array(32).fill('FB').join(':');
const STORE_FINGERPRINT = Array(32).fill('0A').join(':');

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'passkey-association-'));

function runScript(fingerprints: string[]) {
  return promisify(execFile)(
    getPackageBinary('tsx'),
    [
      'scripts/writePasskeyAssociation.ts',
      '--team-id=ABCDE12345',
      `--output-directory=${outputDirectory}`,
      ...fingerprints.map((fingerprint) => `--fingerprint=${fingerprint}`),
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, PASSKEY_DOMAIN: 'example.org', APP_IDENTIFIER: 'org.example.emmaus' },
    },
  );
}

function readOutputFile(fileName: string): unknown {
  return JSON.parse(readFileSync(path.join(outputDirectory, '.well-known', fileName), 'utf8'));
}

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('passkeys:associate with one fingerprint from keytool and one in bare lower case', () => {
  let stdout: string;
  beforeAll(async () => {
    ({ stdout } = await runScript([UPLOAD_FINGERPRINT, '0a'.repeat(32)]));
  });

  it('writes the association file for iOS', () => {
    expect(readOutputFile('apple-app-site-association')).toEqual({
      webcredentials: { apps: ['ABCDE12345.org.example.emmaus'] },
    });
  });

  it('writes the association file for Android', () => {
    expect(readOutputFile('assetlinks.json')).toEqual([
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: 'org.example.emmaus',
          sha256_cert_fingerprints: [UPLOAD_FINGERPRINT, STORE_FINGERPRINT],
        },
      },
    ]);
  });

  it('prints the origin of the domain, and each fingerprint in unpadded base64url', () => {
    expect(stdout.match(/^PASSKEY_ORIGINS=(.*)$/m)?.[1]?.split(',')).toEqual([
      'https://example.org',
      `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`,
      `android:apk-key-hash:${'CgoK'.repeat(10)}Cgo`,
    ]);
  });
});

it('refuses a SHA-1 fingerprint', async () => {
  await expect(runScript([Array(20).fill('FB').join(':')])).rejects.toThrow(
    '--fingerprint must be a SHA-256 hash of 32 hexadecimal bytes.',
  );
});
