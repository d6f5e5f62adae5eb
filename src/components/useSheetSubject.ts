import { useCallback, useState } from 'react';

/**
 * The state of one sheet that serves every row of a list. `subject` outlives `isOpen`, so that the
 * sheet keeps its content while it slides out. `open` is stable.
 */
export function useSheetSubject<Subject extends object>() {
  const [subject, setSubject] = useState<Subject | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback((nextSubject: Subject) => {
    setSubject(nextSubject);
    setIsOpen(true);
  }, []);
  return { subject, isOpen, open, close: () => setIsOpen(false) };
}
