import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';

import { Card, IconButton, ListCard, ListRow, QrCodeSheet, Text } from '../../components';
import { useCurrentLocation } from '../../session';
import { formatNumber } from '../../utils/text';
import { CardFace } from './CardFace';
import { formatReach } from './loyaltyLabels';
import { useStyles } from './styles';

function Figure({ value, label }) {
  const styles = useStyles();
  return (
    <Card style={styles.figure}>
      <View accessible>
        <Text variant="title">{formatNumber(value)}</Text>
        <Text variant="caption">{label}</Text>
      </View>
    </Card>
  );
}

Figure.propTypes = { value: PropTypes.number.isRequired, label: PropTypes.string.isRequired };

/** @param {{card: import('../../api/loyaltyCard').Card}} props */
export function CardSummary({ card }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const location = useCurrentLocation();
  const [isInviteOpen, setIsInviteOpen] = useState(false);

  return (
    <>
      <CardFace
        rewardName={card.rewardName}
        stampsRequired={card.stampsRequired}
        accessory={
          location.isOwner && (
            <IconButton
              variant="onBrand"
              icon="create-outline"
              label="Edit card"
              onPress={() => navigation.navigate('CardEditor')}
            />
          )
        }
      />
      <View style={styles.figures}>
        <Figure
          value={card.holderCount}
          label={card.holderCount === 1 ? 'Card holder' : 'Card holders'}
        />
        <Figure
          value={card.stampsThisWeek}
          label={card.stampsThisWeek === 1 ? 'Stamp this week' : 'Stamps this week'}
        />
      </View>
      <ListCard>
        {location.isOwner && (
          <ListRow
            icon="megaphone-outline"
            title="Send update"
            subtitle={formatReach(card)}
            onPress={() => navigation.navigate('SendUpdate')}
          />
        )}
        <ListRow
          icon="qr-code-outline"
          title="Invite a guest"
          subtitle="Show the code to join"
          onPress={() => setIsInviteOpen(true)}
        />
        <ListRow
          icon="search-outline"
          title="Find a guest"
          subtitle="When they don’t have their card"
          onPress={() => navigation.navigate('FindGuest')}
        />
      </ListCard>
      <QrCodeSheet
        title="Invite a guest"
        message={`Guests scan this with their phone’s camera to get a stamp card for ${location.name}.`}
        url={card.joinUrl}
        isOpen={isInviteOpen}
        onClose={() => setIsInviteOpen(false)}
      />
    </>
  );
}

CardSummary.propTypes = { card: PropTypes.object.isRequired };
