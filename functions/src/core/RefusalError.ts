import { REFUSAL_STATUSES, type Refusal, type RefusalCode } from '@emmaus/contracts/errors';
import { HttpsError } from 'firebase-functions/https';

/** `message` is for developers and must hold no address, code, coordinate or member's text. */
export class RefusalError extends HttpsError {
  constructor(code: RefusalCode, message: string, details: Omit<Refusal, 'code'> = {}) {
    super(REFUSAL_STATUSES[code], message, { code, ...details });
  }
}
