import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import {useDevice} from '../device/DeviceProvider';

interface ChangedForms {
  /** Counts a form as changed until the returned function is called. */
  addForm(): () => void;
  hasForms(): boolean;
}

function createChangedForms(
  onChange?: (hasForms: boolean) => void,
): ChangedForms {
  let formCount = 0;

  function adjustCount(difference: number) {
    formCount += difference;
    onChange?.(formCount > 0);
  }

  return {
    addForm() {
      adjustCount(1);
      return () => adjustCount(-1);
    },
    hasForms: () => formCount > 0,
  };
}

const HasUnsavedChangesContext = createContext(false);
const ChangedFormsContext = createContext(createChangedForms());

export function UnsavedChangesProvider({children}: {children: ReactNode}) {
  const device = useDevice();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [changedForms] = useState(() =>
    createChangedForms(setHasUnsavedChanges),
  );

  useEffect(
    () => (hasUnsavedChanges ? device.warnBeforeUnload?.() : undefined),
    [device, hasUnsavedChanges],
  );

  return (
    <ChangedFormsContext value={changedForms}>
      <HasUnsavedChangesContext value={hasUnsavedChanges}>
        {children}
      </HasUnsavedChangesContext>
    </ChangedFormsContext>
  );
}

/** True while any mounted form holds input that has not been saved. */
export function useHasUnsavedChanges(): boolean {
  return useContext(HasUnsavedChangesContext);
}

/** The same state for event handlers and effects. It never causes a render. */
export function useChangedForms(): ChangedForms {
  return useContext(ChangedFormsContext);
}
