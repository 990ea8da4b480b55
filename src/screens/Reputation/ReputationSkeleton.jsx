import { View } from 'react-native';

import { Card, Skeleton } from '../../components';
import { radii } from '../../theme';
import { PLOT_HEIGHT, useStyles } from './styles';

export function ReputationSkeleton() {
  const styles = useStyles();
  return (
    <>
      <Card style={styles.ratingRow}>
        <Skeleton width={84} height={56} radius={radii.control} />
        <View style={styles.ratingPlaceholder}>
          <Skeleton width="55%" height={16} />
          <Skeleton width="75%" />
        </View>
      </Card>
      <Card>
        <Skeleton width="40%" height={16} />
        <Skeleton height={PLOT_HEIGHT + 64} radius={radii.control} />
        <Skeleton width="70%" />
        <Skeleton width="50%" />
      </Card>
      <TopicsSkeleton />
    </>
  );
}

export function TopicsSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.topicColumns}>
      {['praise', 'improve'].map((kind) => (
        <Card key={kind} style={styles.topicColumn}>
          <Skeleton width="50%" />
          <Skeleton height={24} radius={radii.tile} />
          <Skeleton height={24} radius={radii.tile} />
        </Card>
      ))}
    </View>
  );
}
