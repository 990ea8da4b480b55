import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import PropTypes from 'prop-types';
import { createContext, useContext, useEffect, useState } from 'react';

import { ModalUnderlay } from '../../atoms/ModalUnderlay/ModalUnderlay';

const SetOpenCountContext = createContext(null);

/** Hosts the sheets above `children`, which a screen reader cannot reach while one is open. */
export function SheetProvider({ children }) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <BottomSheetModalProvider>
        <ModalUnderlay isCovered={openCount > 0}>{children}</ModalUnderlay>
      </BottomSheetModalProvider>
    </SetOpenCountContext>
  );
}

SheetProvider.propTypes = { children: PropTypes.node };

/** Counts the calling sheet as open while it is mounted with `isOpen`. */
export function useRegisterOpenSheet(isOpen) {
  const setOpenCount = useContext(SetOpenCountContext);
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [isOpen, setOpenCount]);
}
