import { Camera, CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { toPermission } from './permissions';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/**
 * Fills its parent and keeps the screen awake. `onScan(content)` repeats for as long as a code is
 * in view; `onError` reports a camera that failed to start.
 */
function Scanner({ isTorchOn, onScan, onError }) {
  useKeepAwake();
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

Scanner.propTypes = {
  isTorchOn: PropTypes.bool.isRequired,
  onScan: PropTypes.func.isRequired,
  onError: PropTypes.func.isRequired,
};

export const camera = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toPermission),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermission),
  Scanner,
};
