import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { Button, FormField } from '../../components';
import { CARD_NOT_FOUND, CODE_LENGTH, isValidCode, normalizeCode } from '../../utils/cardCodes';
import { useStyles } from './styles';

const CODE_RULES = {
  validate: {
    length: (text) =>
      normalizeCode(text).length === CODE_LENGTH ||
      `Enter the ${CODE_LENGTH} characters on the guest’s card`,
    alphabet: (text) =>
      isValidCode(normalizeCode(text)) ||
      `${CARD_NOT_FOUND}. Codes are letters and digits, but never 0, 1, I, L or O.`,
  },
};

/** Code entry and name search, which need no camera. `onSubmit` receives a normalized code. */
export function ManualEntry({ onSubmit }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { code: '' } });

  const submitForm = form.handleSubmit(({ code }) => {
    Keyboard.dismiss();
    form.reset();
    onSubmit(normalizeCode(code));
  });

  return (
    <>
      <FormField
        control={form.control}
        name="code"
        rules={CODE_RULES}
        label="Card code"
        placeholder="Like ABC-DEF"
        icon="keypad-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="go"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      <View style={styles.actions}>
        <Button
          label="Find by name"
          variant="tonal"
          onPress={() => navigation.navigate('FindGuest')}
          style={styles.action}
        />
        <Button label="Open card" onPress={submitForm} style={styles.action} />
      </View>
    </>
  );
}

ManualEntry.propTypes = { onSubmit: PropTypes.func.isRequired };
