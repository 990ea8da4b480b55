import { countCharacters, formatNumber } from './text';

/**
 * Builds react-hook-form rules for a text field from its entry in `api/inputRules.json`.
 * The field is required when `requiredMessage` is given; `validate` adds named validators.
 */
export function buildTextRules({ maxLength = Infinity }, { requiredMessage, validate } = {}) {
  return {
    validate: {
      required: (value) => !requiredMessage || value.trim() !== '' || requiredMessage,
      maxLength: (value) =>
        countCharacters(value.trim()) <= maxLength ||
        `Use at most ${formatNumber(maxLength)} characters`,
      ...validate,
    },
  };
}

export function buildEmailRules(limits) {
  return buildTextRules(limits, {
    requiredMessage: 'Enter an email address',
    validate: {
      format: (value) =>
        /^[^\s@]+@[^\s@]+$/.test(value.trim()) || 'Enter an email address like name@example.com',
    },
  });
}

export const EMAIL_INPUT_PROPS = {
  icon: 'mail-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
};

/** Returns the input props with which the return key moves to the field `nextName` of `form`. */
export function buildNextFieldProps(form, nextName) {
  return {
    enterKeyHint: 'next',
    // The default would close the keyboard between the two fields.
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
}

/** Shows an ApiError in `form`: beside the fields that it names, or else as `errors.root.server`. */
export function setServerErrors(form, error) {
  const fieldNames = Object.keys(error.fieldErrors).filter((name) => name in form.getValues());
  for (const name of fieldNames) {
    form.setError(name, { message: error.fieldErrors[name][0] });
  }
  if (fieldNames.length === 0) {
    form.setError('root.server', { message: error.message });
  }
}
