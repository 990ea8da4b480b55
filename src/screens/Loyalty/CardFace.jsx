import PropTypes from 'prop-types';
import { View } from 'react-native';

import { BrandGradient, SectionLabel, StampDots, Text } from '../../components';
import { formatCount } from '../../utils/text';
import { useStyles } from './styles';

/** The location's blank stamp card. */
export function CardFace({ rewardName, stampsRequired, accessory }) {
  const styles = useStyles();
  return (
    <BrandGradient style={styles.face}>
      <View style={styles.faceHeader}>
        <View style={styles.faceTexts}>
          <SectionLabel color="onBrand">Your stamp card</SectionLabel>
          <Text variant="title" color="onBrand" align="left">
            {rewardName}
          </Text>
          <Text variant="caption" color="onBrand">
            {`${formatCount(stampsRequired, 'stamp')} needed`}
          </Text>
        </View>
        {accessory}
      </View>
      <StampDots
        dotCount={stampsRequired}
        isOnBrand
        label={`Blank card with ${stampsRequired} spaces`}
      />
    </BrandGradient>
  );
}

CardFace.propTypes = {
  rewardName: PropTypes.string.isRequired,
  stampsRequired: PropTypes.number.isRequired,
  accessory: PropTypes.node,
};
