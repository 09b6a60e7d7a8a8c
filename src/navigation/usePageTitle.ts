import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {displayName} from '../../app.json';
import {useDevice} from '../device/DeviceProvider';
import {joinFacts} from '../i18n/joinFacts';

/**
 * Names the browser's tab and history entry after the focused screen. The
 * navigator's `title` option would do that by rendering every navigator again.
 */
export function usePageTitle(title: string): void {
  const {setPageTitle} = useDevice();

  useFocusEffect(
    useCallback(() => {
      const pageTitle = joinFacts(title !== displayName && title, displayName);
      // The navigator adds the screen's history entry after this effect.
      const timer = setPageTitle && setTimeout(() => setPageTitle(pageTitle));
      return () => clearTimeout(timer);
    }, [setPageTitle, title]),
  );
}
