import PropTypes from 'prop-types';
import { useForm } from 'react-hook-form';

import inputRules from '../../api/inputRules.json';
import { useSaveReplyStyle } from '../../api/replyStyle';
import {
  FormError,
  FormField,
  OnlineButton,
  Screen,
  showToast,
  useDiscardGuard,
} from '../../components';
import { useCurrentLocation } from '../../session';
import { buildTextRules, setServerErrors } from '../../utils/forms';
import { ReplyExample } from './ReplyExample';
import { ToneSelector } from './ToneSelector';

export const TITLE = 'Reply style';
const SIGN_OFF_RULES = buildTextRules(inputRules.ReplyStyleInput.signOff);

export function ReplyStyleForm({ savedStyle, updatedAt }) {
  const location = useCurrentLocation();
  const saveStyle = useSaveReplyStyle(location.id);
  const form = useForm({
    mode: 'onChange',
    values: savedStyle,
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields } = form.formState;
  const goBackAfterSave = useDiscardGuard(Object.keys(dirtyFields).length > 0);

  const submitForm = form.handleSubmit((style) =>
    saveStyle.mutate(style, {
      onSuccess() {
        showToast('Saved. Suggested replies now use this style.');
        goBackAfterSave();
      },
      onError: (error) => setServerErrors(form, error),
    }),
  );

  return (
    <Screen
      title={TITLE}
      updatedAt={updatedAt}
      footer={
        <>
          <FormError control={form.control} />
          <OnlineButton
            label="Save"
            offlineReason="You can save once you’re back online."
            isLoading={saveStyle.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <ToneSelector control={form.control} />
      <FormField
        control={form.control}
        name="signOff"
        rules={SIGN_OFF_RULES}
        label="Sign-off"
        hint="Optional. Ends every suggested reply."
        autoCapitalize="sentences"
        enterKeyHint="done"
      />
      <ReplyExample control={form.control} />
    </Screen>
  );
}

ReplyStyleForm.propTypes = {
  savedStyle: PropTypes.object.isRequired,
  updatedAt: PropTypes.number.isRequired,
};
