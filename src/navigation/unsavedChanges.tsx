import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {useDevice} from '../device/DeviceProvider';

const HasUnsavedChangesContext = createContext(false);
const SetFormCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

export function UnsavedChangesProvider({children}: {children: ReactNode}) {
  const device = useDevice();
  const [formCount, setFormCount] = useState(0);
  const hasUnsavedChanges = formCount > 0;

  useEffect(
    () => (hasUnsavedChanges ? device.warnBeforeUnload?.() : undefined),
    [device, hasUnsavedChanges],
  );

  return (
    <SetFormCountContext value={setFormCount}>
      <HasUnsavedChangesContext value={hasUnsavedChanges}>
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
