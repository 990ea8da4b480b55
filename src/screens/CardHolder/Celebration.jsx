import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { BrandGradient, Icon, Text } from '../../components';
import { useStyles } from './styles';

const VISIBLE_DURATION_MS = 2_200;
const BURST_TIMING = { duration: 1_200, easing: Easing.out(Easing.cubic) };
const PARTICLE_COUNT = 18;
const PARTICLE_DISTANCES = [150, 96, 124];

function Particle({ index, progress }) {
  const styles = useStyles();
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  const distance = PARTICLE_DISTANCES[index % PARTICLE_DISTANCES.length];
  const motionStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, 12 * (1 - progress.get())),
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
      { rotate: `${angle + 4 * progress.get()}rad` },
    ],
  }));
  return <Animated.View style={[styles.particle, index % 2 === 0 && styles.gold, motionStyle]} />;
}

Particle.propTypes = { index: PropTypes.number.isRequired, progress: PropTypes.object.isRequired };

/** Covers its parent for a moment after it mounts. The footer announces the reward. */
export function Celebration({ rewardName }) {
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(true);
  const progress = useSharedValue(0);
  const giftStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.4 + 0.6 * progress.get() }],
  }));

  useEffect(() => {
    // Reanimated jumps to the end when the system asks for reduced motion.
    progress.set(withTiming(1, BURST_TIMING));
    const timer = setTimeout(() => setIsVisible(false), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [progress]);

  if (!isVisible) {
    return null;
  }
  return (
    <BrandGradient style={styles.celebration} aria-hidden>
      <View style={styles.burst}>
        {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
          <Particle key={index} index={index} progress={progress} />
        ))}
        <Animated.View style={[styles.gift, giftStyle]}>
          <Icon name="gift" size={34} color="brand" />
        </Animated.View>
      </View>
      <Text variant="title" color="onBrand" align="center">
        Card complete!
      </Text>
      <Text variant="bodyStrong" color="onBrand" align="center" numberOfLines={2}>
        {rewardName}
      </Text>
    </BrandGradient>
  );
}

Celebration.propTypes = { rewardName: PropTypes.string.isRequired };
