import PropTypes from 'prop-types';
import { useImperativeHandle, useState } from 'react';
import { Portal } from 'react-native-paper';

/** Like the real provider, it renders the modals after its children. */
export const FakeBottomSheetModalProvider = Portal.Host;

/** Opens and closes at once. The real modal waits for a layout, which Jest never measures. */
export function FakeBottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));

  return isPresented ? <Portal>{children}</Portal> : null;
}

FakeBottomSheetModal.propTypes = {
  ref: PropTypes.object,
  onDismiss: PropTypes.func.isRequired,
  children: PropTypes.node,
};
