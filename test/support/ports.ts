import { getPorts, PORT_RANGE_SIZE, type Ports } from '../../dev/ports';

const DEFAULT_BASE_PORT = 18_100;

/** Each Jest worker has its own backend, so a test can clear the whole database. */
export function getWorkerPorts(workerIndex: number): Ports {
  return getPorts(
    Number(process.env.EMMAUS_BASE_PORT ?? DEFAULT_BASE_PORT) + workerIndex * PORT_RANGE_SIZE,
  );
}

export const testPorts = getWorkerPorts(Number(process.env.JEST_WORKER_ID ?? 1) - 1);
