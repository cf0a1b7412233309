import { createContext, useContext, useEffect, useState } from 'react';

const OverlayCountContext = createContext(0);
const SetOverlayCountContext = createContext(null);

/** Counts the open sheets and dialogs, so that the screens behind them can be hidden from screen readers. */
export function OverlayProvider({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);

  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <OverlayCountContext value={overlayCount}>{children}</OverlayCountContext>
    </SetOverlayCountContext>
  );
}

export function useRegisterOverlay() {
  const setOverlayCount = useContext(SetOverlayCountContext);

  useEffect(() => {
    setOverlayCount((overlayCount) => overlayCount + 1);
    return () => setOverlayCount((overlayCount) => overlayCount - 1);
  }, [setOverlayCount]);
}

export function useIsOverlayOpen() {
  return useContext(OverlayCountContext) > 0;
}
