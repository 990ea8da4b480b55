import PropTypes from 'prop-types';
import { useController, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import inputRules from '../../api/inputRules.json';
import { useSaveCard } from '../../api/loyaltyCard';
import {
  FormError,
  FormField,
  Notice,
  OnlineButton,
  Screen,
  showToast,
  Stepper,
  Text,
  useDiscardGuard,
} from '../../components';
import { useCurrentLocation } from '../../session';
import { buildTextRules, setServerErrors } from '../../utils/forms';
import { CardFace } from '../Loyalty/CardFace';
import { useStyles } from './styles';

const LIMITS = inputRules.CardInput;
const REWARD_RULES = buildTextRules(LIMITS.rewardName, { requiredMessage: 'Enter a reward' });
const NEW_CARD = { rewardName: '', stampsRequired: 10 };

/** @param {{card: import('../../api/loyaltyCard').Card | null, updatedAt: number}} props */
export function CardForm({ card, updatedAt }) {
  const styles = useStyles();
  const saveCard = useSaveCard(useCurrentLocation().id);
  const { rewardName, stampsRequired } = card ?? NEW_CARD;
  const form = useForm({ mode: 'onChange', defaultValues: { rewardName, stampsRequired } });
  const { control } = form;
  const { field: stampsField } = useController({ control, name: 'stampsRequired' });
  const typedRewardName = useWatch({ control, name: 'rewardName' }).trim();
  const goBackAfterSave = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit((values) =>
    saveCard.mutate(
      { ...values, rewardName: typedRewardName },
      {
        onSuccess() {
          showToast('Stamp card saved');
          goBackAfterSave();
        },
        onError: (error) => setServerErrors(form, error),
      },
    ),
  );

  return (
    <Screen
      title={card ? 'Edit card' : 'New stamp card'}
      updatedAt={updatedAt}
      footer={
        <>
          <FormError control={control} />
          <OnlineButton
            label={card ? 'Save card' : 'Create card'}
            offlineReason="You can save once you’re back online."
            isLoading={saveCard.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="rewardName"
        rules={REWARD_RULES}
        label="Reward"
        hint="What a full card earns, such as “Free pizza of your choice”"
        characterLimit={LIMITS.rewardName.maxLength}
        enterKeyHint="done"
      />
      <View style={styles.stampsRow}>
        <View style={styles.stampsTexts}>
          <Text variant="label">Stamps needed</Text>
          <Text variant="caption">
            {`From ${LIMITS.stampsRequired.minimum} to ${LIMITS.stampsRequired.maximum}`}
          </Text>
        </View>
        <Stepper
          {...LIMITS.stampsRequired}
          unit="stamps"
          value={stampsField.value}
          onChange={stampsField.onChange}
        />
      </View>
      <CardFace rewardName={typedRewardName || 'Your reward'} stampsRequired={stampsField.value} />
      {card?.holderCount > 0 && stampsField.value !== stampsRequired && (
        <Notice message="Guests keep their stamps and rewards. The new number counts from each guest’s next stamp." />
      )}
    </Screen>
  );
}

CardForm.propTypes = { card: PropTypes.object, updatedAt: PropTypes.number.isRequired };
