import { createContext, type ReactNode } from 'react';

/**
 * A native modal is drawn above every view of the app. Whatever must hide the whole app, such as a
 * lock screen, is provided here too, and each open sheet draws it above itself.
 */
export const ModalCoverContext = createContext<ReactNode>(null);
