import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import type {
  Assertion,
  AssertionOptions,
  Registration,
  RegistrationOptions,
} from '@emmaus/contracts/passkeys';

import { testPorts } from './ports';

const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const CREDENTIAL_DATA_FLAG = 0x40;
const ICLOUD_KEYCHAIN_AAGUID = 'fbfc3007154e4ecc8c0b6e020557d7bd';

// CBOR around the variable parts of an ES256 COSE key, and of a "none" attestation.
const COSE_KEY_BEFORE_X = 'a5010203262001215820';
const COSE_KEY_BEFORE_Y = '225820';
const ATTESTATION_BEFORE_LENGTH = 'a363666d74646e6f6e656761747453746d74a068617574684461746158';

function computeHash(data: string | Buffer): Buffer {
  return createHash('sha256').update(data).digest();
}

/** One passkey with a real key pair. Like a synced passkey, its counter stays at 0. */
export function createSoftwareAuthenticator({
  origin = `http://localhost:${testPorts.app}`,
  isUserVerified = true,
} = {}) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(16);
  const id = credentialId.toString('base64url');
  const userFlags = USER_PRESENT_FLAG | (isUserVerified ? USER_VERIFIED_FLAG : 0);

  function encodeClientData(type: string, challenge: string): Buffer {
    return Buffer.from(JSON.stringify({ type, challenge, origin }));
  }

  function encodeAuthenticatorData(rpId: string, flags: number): Buffer {
    const counter = Buffer.alloc(4);
    return Buffer.concat([computeHash(rpId), Buffer.of(flags), counter]);
  }

  function createCredential({ challenge, rp }: RegistrationOptions): Registration {
    const { x, y } = publicKey.export({ format: 'jwk' });
    const authenticatorData = Buffer.concat([
      encodeAuthenticatorData(rp.id, userFlags | CREDENTIAL_DATA_FLAG),
      Buffer.from(ICLOUD_KEYCHAIN_AAGUID, 'hex'),
      Buffer.of(0, credentialId.length),
      credentialId,
      Buffer.from(COSE_KEY_BEFORE_X, 'hex'),
      Buffer.from(x!, 'base64url'),
      Buffer.from(COSE_KEY_BEFORE_Y, 'hex'),
      Buffer.from(y!, 'base64url'),
    ]);
    const attestation = Buffer.concat([
      Buffer.from(ATTESTATION_BEFORE_LENGTH, 'hex'),
      Buffer.of(authenticatorData.length),
      authenticatorData,
    ]);
    return {
      id,
      response: {
        clientDataJSON: encodeClientData('webauthn.create', challenge).toString('base64url'),
        attestationObject: attestation.toString('base64url'),
      },
    };
  }

  function getAssertion({ challenge, rpId }: AssertionOptions): Assertion {
    const clientData = encodeClientData('webauthn.get', challenge);
    const authenticatorData = encodeAuthenticatorData(rpId, userFlags);
    const signedData = Buffer.concat([authenticatorData, computeHash(clientData)]);
    return {
      id,
      response: {
        clientDataJSON: clientData.toString('base64url'),
        authenticatorData: authenticatorData.toString('base64url'),
        signature: sign('sha256', signedData, privateKey).toString('base64url'),
      },
    };
  }

  return { credentialId: id, createCredential, getAssertion };
}
