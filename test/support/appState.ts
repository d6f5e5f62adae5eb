import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((eventName, listener) => {
  if (eventName === 'change') listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

/** Moves the app to the background or the foreground. */
export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}
