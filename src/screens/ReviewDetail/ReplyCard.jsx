import PropTypes from 'prop-types';
import { View } from 'react-native';

import { Card, ListRow, Text } from '../../components';
import { useStyles } from './styles';

/** One reply under a heading (the ListRow props), with `children` as its links. */
export function ReplyCard({ text, isHighlighted, children, ...headingProps }) {
  const styles = useStyles();
  return (
    <Card isHighlighted={isHighlighted}>
      <ListRow {...headingProps} style={styles.replyHeading} />
      <View style={styles.replyText}>
        <Text selectable>{text}</Text>
      </View>
      {children && <View style={styles.links}>{children}</View>}
    </Card>
  );
}

ReplyCard.propTypes = {
  text: PropTypes.string.isRequired,
  isHighlighted: PropTypes.bool,
  children: PropTypes.node,
};
