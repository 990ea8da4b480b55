import PropTypes from 'prop-types';
import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '../../atoms/Card/Card';
import { SectionLabel } from '../../atoms/SectionLabel/SectionLabel';
import { useStyles } from './styles';

/** A card of ListRow children with dividers between them, under an optional section `label`. */
export function ListCard({ label, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {label && <SectionLabel style={styles.label}>{label}</SectionLabel>}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold horizontalInset />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

ListCard.propTypes = { label: PropTypes.string, children: PropTypes.node };
