import { useController } from 'react-hook-form';

import { TextField } from '../../../components/TextField.js';
import { countCharacters } from '../../../utils/calendar/eventSchema.js';

/** The input has no maxLength, which would cut pasted text without a word. cleanText gives the text that is stored. */
export function EventTextField({ control, name, limit, cleanText, ...textFieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      counter={`${countCharacters(cleanText(value))} / ${limit}`}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}
