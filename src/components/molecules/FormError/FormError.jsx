import PropTypes from 'prop-types';
import { useFormState } from 'react-hook-form';

import { Notice } from '../Notice/Notice';

/** The form's server error that names none of its fields, if any; see `setServerErrors`. */
export function FormError({ control }) {
  const serverError = useFormState({ control }).errors.root?.server;
  return serverError ? <Notice tone="error" message={serverError.message} /> : null;
}

FormError.propTypes = { control: PropTypes.object.isRequired };
