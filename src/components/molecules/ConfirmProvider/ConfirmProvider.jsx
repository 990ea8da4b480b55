import PropTypes from 'prop-types';
import { createContext, useCallback, useContext, useMemo, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { Button } from '../../atoms/Button/Button';
import { ModalUnderlay } from '../../atoms/ModalUnderlay/ModalUnderlay';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

const ConfirmContext = createContext(null);

/**
 * @returns {(options: {title: string, message: string, confirmLabel: string, cancelLabel?: string,
 *   isDestructive?: boolean}) => Promise<boolean>} A function that asks the user in a dialog.
 */
export function useConfirm() {
  return useContext(ConfirmContext).confirm;
}

/** Returns a function that closes the open dialog, if any, as Cancel does. */
export function useCancelConfirm() {
  return useContext(ConfirmContext).cancel;
}

/** Hosts the app's one confirmation dialog. */
export function ConfirmProvider({ children }) {
  const styles = useStyles();
  const [request, setRequest] = useState(null);

  const confirm = useCallback((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...options, resolve }));
  }, []);

  function resolveRequest(isConfirmed) {
    request.resolve(isConfirmed);
    setRequest(null);
  }

  const value = useMemo(() => {
    function cancel() {
      request?.resolve(false);
      setRequest(null);
    }
    return { confirm, cancel };
  }, [confirm, request]);

  return (
    <ConfirmContext value={value}>
      <ModalUnderlay isCovered={request !== null}>{children}</ModalUnderlay>
      {request && (
        <Portal>
          <Dialog visible onDismiss={() => resolveRequest(false)} style={styles.dialog}>
            <ScrollView
              role="alertdialog"
              aria-label={request.title}
              contentContainerStyle={styles.content}
            >
              <Text variant="heading" role="heading">
                {request.title}
              </Text>
              <Text color="onSurfaceVariant">{request.message}</Text>
              <View style={styles.actions}>
                <Button
                  label={request.confirmLabel}
                  tone={request.isDestructive ? 'error' : 'primary'}
                  onPress={() => resolveRequest(true)}
                />
                <Button
                  label={request.cancelLabel ?? 'Cancel'}
                  variant="text"
                  onPress={() => resolveRequest(false)}
                />
              </View>
            </ScrollView>
          </Dialog>
        </Portal>
      )}
    </ConfirmContext>
  );
}

ConfirmProvider.propTypes = { children: PropTypes.node };
