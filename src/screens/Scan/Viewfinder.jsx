import { useIsFocused } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { IconButton, Notice, Text } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { useCurrentLocation } from '../../session';
import { CARD_NOT_FOUND, parseCardQrCode } from '../../utils/cardCodes';
import { useStyles } from './styles';

const REJECTION_DURATION_MS = 4_000;
const CORNER_STYLE_NAMES = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'];

/** Calls `onCode(code)` once for the first card of this location that the camera reads. */
export function Viewfinder({ onCode, onError }) {
  const styles = useStyles();
  const { camera, haptics } = useServices();
  const locationId = useCurrentLocation().id;
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isRejected, setIsRejected] = useState(false);
  // A ref, because the camera reports the same code again before React renders.
  const hasResultRef = useRef(false);

  useEffect(() => {
    if (isFocused) {
      hasResultRef.current = false;
    }
  }, [isFocused]);

  useEffect(() => {
    if (!isRejected) {
      return undefined;
    }
    haptics.playError();
    const timer = setTimeout(() => setIsRejected(false), REJECTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isRejected, haptics]);

  function handleScan(content) {
    if (hasResultRef.current) {
      return;
    }
    const code = parseCardQrCode(content, locationId);
    setIsRejected(!code);
    if (code) {
      hasResultRef.current = true;
      haptics.playScan();
      onCode(code);
    }
  }

  return (
    <View style={styles.viewfinder}>
      {isFocused && <camera.Scanner isTorchOn={isTorchOn} onScan={handleScan} onError={onError} />}
      <View style={styles.frameArea}>
        <View style={styles.frame}>
          {CORNER_STYLE_NAMES.map((name) => (
            <View key={name} style={[styles.corner, styles[name]]} />
          ))}
        </View>
      </View>
      <View style={styles.controls}>
        <View style={styles.message}>
          {isRejected ? (
            <Notice tone="error" message={CARD_NOT_FOUND} />
          ) : (
            <View style={styles.hint}>
              <Text variant="label" color="onBrand" maxFontSizeMultiplier={1.5}>
                Point at the code on the guest’s card
              </Text>
            </View>
          )}
        </View>
        <IconButton
          variant={isTorchOn ? 'tonal' : 'onBrand'}
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={!isTorchOn && styles.torch}
        />
      </View>
    </View>
  );
}

Viewfinder.propTypes = { onCode: PropTypes.func.isRequired, onError: PropTypes.func.isRequired };
