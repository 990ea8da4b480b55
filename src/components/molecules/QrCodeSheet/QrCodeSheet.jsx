import PropTypes from 'prop-types';
import { View } from 'react-native';

import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../atoms/Button/Button';
import { Text } from '../../atoms/Text/Text';
import { Sheet } from '../Sheet/Sheet';
import { showToast } from '../ToastHost/ToastHost';
import { QrCode } from './QrCode';
import { useStyles } from './styles';

/** A sheet that shows `url` as a QR code for a guest to scan, and shares it as text. */
export function QrCodeSheet({ title, message, url, isOpen, onClose }) {
  const styles = useStyles();
  const { sharing } = useServices();

  function handleShare() {
    sharing
      .shareUrl(url)
      .catch(() => showToast('The link couldn’t be shared from this phone.', { tone: 'error' }));
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <View style={styles.content}>
        <Text color="onSurfaceVariant">{message}</Text>
        <View accessible role="img" aria-label="QR code of the link" style={styles.code}>
          {url && <QrCode value={url} />}
        </View>
        <Button label="Share link" icon="share-outline" onPress={handleShare} />
      </View>
    </Sheet>
  );
}

QrCodeSheet.propTypes = {
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  url: PropTypes.string,
  isOpen: PropTypes.bool.isRequired,
  onClose: PropTypes.func.isRequired,
};
