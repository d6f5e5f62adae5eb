export interface ClockService {
  /** Epoch milliseconds. */
  getTime(): number;
  /** Calls `listener` about once a second. */
  subscribe(listener: () => void): () => void;
}
