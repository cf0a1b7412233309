import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';

/** Returns the local date as YYYY-MM-DD, and renders again when it changes. */
export function useToday() {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const updateNow = () => setNow(clock.getNow());
    const timer = setTimeout(updateNow, dayjs(now).endOf('day').diff(now) + 1);
    // Timers are suspended in the background.
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, now]);

  return dayjs(now).format('YYYY-MM-DD');
}
