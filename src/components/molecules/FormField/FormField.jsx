import PropTypes from 'prop-types';
import { useController } from 'react-hook-form';

import { TextField } from '../TextField/TextField';

/** A TextField bound to the react-hook-form field `name`. Typing re-renders only this field. */
export function FormField({ control, name, rules, ...textFieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}

FormField.propTypes = {
  control: PropTypes.object.isRequired,
  name: PropTypes.string.isRequired,
  rules: PropTypes.object,
};
