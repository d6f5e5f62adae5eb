import { PROJECT_ID, type Ports } from '../ports';

/** Every `defineString` parameter of the functions. */
export function getFunctionParameters(ports: Ports): Record<string, string> {
  return {
    MAIL_FROM: 'no-reply@example.org',
    NEWS_FEED_URL: `http://127.0.0.1:${ports.newsFeed}/feed`,
    PASSKEY_DOMAIN: 'localhost',
    PASSKEY_ORIGINS: `http://localhost:${ports.app}`,
  };
}

/** Every `defineSecret` parameter. The emulator asks Secret Manager for any that is missing here. */
export function getFunctionSecrets(ports: Ports): Record<string, string> {
  return {
    HASH_KEY: 'emulator-only-hash-key',
    SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
  };
}

/** Points the Admin SDK, and function code that is imported directly, at the emulators. */
export function getEmulatorEnvironment(ports: Ports): Record<string, string> {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
    ...getFunctionParameters(ports),
    ...getFunctionSecrets(ports),
  };
}
