import PropTypes from 'prop-types';
import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '../../components';
import { joinLabelParts } from '../../utils/text';
import { REPLY_TONES } from './replyTones';
import { useStyles } from './styles';

/** The form's `tone` in one row, which leaves the example in view on a small phone. */
export function ToneSelector({ control }) {
  const styles = useStyles();
  const { value, onChange } = useController({ control, name: 'tone' }).field;
  return (
    <View style={styles.toneField}>
      <Text variant="label">Tone</Text>
      <View role="radiogroup" aria-label="Tone" style={styles.tones}>
        {Object.entries(REPLY_TONES).map(([tone, { label, description, icon }]) => {
          const isChecked = tone === value;
          return (
            <Pressable
              key={tone}
              role="radio"
              aria-checked={isChecked}
              aria-label={joinLabelParts(label, description)}
              onPress={() => onChange(tone)}
              style={({ pressed }) => [
                styles.tone,
                isChecked && styles.checkedTone,
                pressed && styles.pressed,
              ]}
            >
              <Icon
                name={isChecked ? icon : `${icon}-outline`}
                size={18}
                color={isChecked ? 'primary' : 'onSurfaceVariant'}
              />
              <Text variant="label" color={isChecked ? 'primary' : undefined}>
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <Text variant="caption">{REPLY_TONES[value].description}</Text>
    </View>
  );
}

ToneSelector.propTypes = { control: PropTypes.object.isRequired };
