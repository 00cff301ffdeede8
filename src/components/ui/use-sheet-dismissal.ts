import { useCallback, useState } from 'react';

/** Returns the props that close a `Sheet`, and a function that runs an action once the sheet has gone. */
export function useSheetDismissal(onClose: () => void) {
  const [next, setNext] = useState<{ runAction: () => void } | null>(null);
  const onDismiss = () => {
    onClose();
    next?.runAction();
  };
  const dismissThen = useCallback((runAction: () => void) => setNext({ runAction }), []);
  return {
    sheetProps: { visible: !next, onClose, onDismiss },
    dismissThen,
  };
}
