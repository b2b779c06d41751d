import { useController } from 'react-hook-form';

import { TextField } from '../../../components/TextField.js';
import { countCodePoints } from '../../../utils/text/countCodePoints.js';

/** The input has no maxLength, which would truncate pasted text without a message. normalizeText gives the text that is stored. */
export function EventTextField({ control, name, limit, normalizeText, ...textFieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      counter={`${countCodePoints(normalizeText(value))} / ${limit}`}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}
