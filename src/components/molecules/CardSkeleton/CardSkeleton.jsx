import PropTypes from 'prop-types';
import { View } from 'react-native';

import { radii } from '../../../theme';
import { Card } from '../../atoms/Card/Card';
import { Skeleton } from '../../atoms/Skeleton/Skeleton';
import { useStyles } from './styles';

/** `cardCount` placeholder cards, each a tile, a heading and `lineCount` lines of text. */
export function CardSkeleton({ cardCount = 1, lineCount = 2 }) {
  const styles = useStyles();
  return Array.from({ length: cardCount }, (_, cardIndex) => (
    <Card key={cardIndex}>
      <View style={styles.header}>
        <Skeleton width={44} height={44} radius={radii.control} />
        <View style={styles.heading}>
          <Skeleton width="55%" height={14} />
          <Skeleton width="35%" />
        </View>
      </View>
      {Array.from({ length: lineCount }, (_, lineIndex) => (
        <Skeleton key={lineIndex} width={lineIndex === lineCount - 1 ? '70%' : '100%'} />
      ))}
    </Card>
  ));
}

CardSkeleton.propTypes = { cardCount: PropTypes.number, lineCount: PropTypes.number };
