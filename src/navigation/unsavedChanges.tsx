import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

const HasUnsavedChangesContext = createContext(false);
const SetFormCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

export function UnsavedChangesProvider({children}: {children: ReactNode}) {
  const [formCount, setFormCount] = useState(0);
  return (
    <SetFormCountContext value={setFormCount}>
      <HasUnsavedChangesContext value={formCount > 0}>
        {children}
      </HasUnsavedChangesContext>
    </SetFormCountContext>
  );
}

/** True while any mounted form holds input that has not been saved. */
export function useHasUnsavedChanges(): boolean {
  return useContext(HasUnsavedChangesContext);
}

export function useReportUnsavedChanges(hasChanges: boolean): void {
  const setFormCount = useContext(SetFormCountContext);

  useEffect(() => {
    if (!hasChanges || !setFormCount) {
      return undefined;
    }
    setFormCount(count => count + 1);
    return () => setFormCount(count => count - 1);
  }, [hasChanges, setFormCount]);
}
