import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../theme';
import { useBackHandler } from '../../../utils/useBackHandler';
import { IconButton } from '../../atoms/IconButton/IconButton';
import { Text } from '../../atoms/Text/Text';
import { useRegisterOpenSheet } from './SheetProvider';
import { useStyles } from './styles';

/** Keeps VoiceOver within the sheet: it hides its siblings, which are the app's screens. */
function ModalContainer({ children }) {
  return (
    <View accessibilityViewIsModal style={useStyles().container}>
      {children}
    </View>
  );
}

ModalContainer.propTypes = { children: PropTypes.node };

function Backdrop(backdropProps) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Dismiss"
      style={styles.backdrop}
    />
  );
}

function Handle() {
  return <View style={useStyles().handle} />;
}

function Background({ style }) {
  return <View style={[style, useStyles().background]} />;
}

Background.propTypes = { style: PropTypes.any };

/** A bottom sheet as tall as its content. A swipe, the backdrop and Android's back call `onClose`. */
export function Sheet({ isOpen, onClose, title, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);

  useBackHandler(isOpen, onClose);
  useRegisterOpenSheet(isOpen);

  useEffect(() => {
    if (isOpen) {
      isPresentedRef.current = true;
      modalRef.current.present();
    } else if (isPresentedRef.current) {
      modalRef.current.dismiss();
    }
  }, [isOpen]);

  function handleDismiss() {
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      topInset={insets.top + spacing.xl}
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // An accessible container would hide the sheet's controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton variant="plain" icon="close" label="Close" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

Sheet.propTypes = {
  isOpen: PropTypes.bool.isRequired,
  onClose: PropTypes.func.isRequired,
  title: PropTypes.string.isRequired,
  children: PropTypes.node,
};
