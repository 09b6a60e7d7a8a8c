import {createContext, useContext, useState, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {useHasUnsavedChanges} from './unsavedChanges';

const DESK_MIN_WIDTH = 1024;

const IsDeskContext = createContext(false);

export function LayoutProvider({children}: {children: ReactNode}) {
  const isWide = useWindowDimensions().width >= DESK_MIN_WIDTH;
  const hasUnsavedChanges = useHasUnsavedChanges();
  const [isDesk, setIsDesk] = useState(isWide);

  // Switching layouts remounts the screens, so it waits until no form would lose its input.
  if (isDesk !== isWide && !hasUnsavedChanges) {
    setIsDesk(isWide);
  }
  return <IsDeskContext value={isDesk}>{children}</IsDeskContext>;
}

/** True in the side bar layout, which is used from 1024 points wide. */
export function useIsDesk(): boolean {
  return useContext(IsDeskContext);
}
