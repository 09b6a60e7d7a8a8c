import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

/** Most reads and saves end sooner, and mounting the animation would only delay their result. */
const SPINNER_DELAY_MS = 200;

export function Spinner({size, color}: {size: number; color?: string}) {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return isVisible ? (
    <ActivityIndicator aria-hidden size={size} color={color} />
  ) : (
    <View style={{width: size, height: size}} />
  );
}
