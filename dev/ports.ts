/** The `demo-` prefix keeps the Firebase CLI and SDKs away from every real project. */
export const PROJECT_ID = 'demo-emmaus';

/** The size of the port range that one running stack reserves. */
export const PORT_RANGE_SIZE = 20;

/** Every port follows from Expo's, so the app can derive them from the address that served it. */
export function getPorts(basePort: number) {
  return {
    app: basePort,
    inbox: basePort + 1,
    auth: basePort + 2,
    firestore: basePort + 3,
    functions: basePort + 4,
    smtp: basePort + 5,
    newsFeed: basePort + 6,
    firestoreWebSocket: basePort + 7,
    hub: basePort + 8,
    logging: basePort + 9,
    eventarc: basePort + 10,
    tasks: basePort + 11,
    inspector: basePort + 12,
  };
}

export type Ports = ReturnType<typeof getPorts>;
