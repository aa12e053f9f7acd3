import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** The time, renewed each minute while the screen is in view. */
export function useMinuteClock() {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      setNow(Date.now());
      const timer = setInterval(() => setNow(Date.now()), 60_000);
      return () => clearInterval(timer);
    }, []),
  );
  return now;
}
