import type {
  Assertion,
  AssertionOptions,
  Passkey,
  Registration,
  RegistrationOptions,
} from '@emmaus/contracts/passkeys';

/** A method that opens the system's passkey sheet resolves to `null` when the person cancels. */
export interface PasskeysService {
  isSupported(): Promise<boolean>;
  createCredential(options: RegistrationOptions): Promise<Registration | null>;
  getAssertion(options: AssertionOptions): Promise<Assertion | null>;
  /** Asks the password manager to remove a passkey. Never rejects, because not all of them can. */
  removeCredential(passkey: Passkey): Promise<void>;
}
