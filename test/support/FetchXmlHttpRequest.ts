import { fetchLoopback } from './connection';

const OPENED = 1;
const DONE = 4;

/** The part of XMLHttpRequest that Firestore transactions use. A phone has it, and Jest does not. */
export class FetchXmlHttpRequest {
  readyState = 0;
  status = 0;
  responseText = '';
  onreadystatechange: (() => void) | null = null;
  private method = 'GET';
  private url = '';
  private readonly headers: Record<string, string> = {};

  open(method: string, url: string): void {
    this.method = method;
    this.url = url;
    this.readyState = OPENED;
  }

  setRequestHeader(name: string, value: string): void {
    this.headers[name] = value;
  }

  async send(body: string): Promise<void> {
    const { method, url, headers } = this;
    try {
      const response = await fetchLoopback(url, { method, headers, body });
      this.responseText = await response.text();
      this.status = response.status;
    } catch {
      // Status 0 reports a network error.
    }
    this.readyState = DONE;
    this.onreadystatechange?.();
  }
}
