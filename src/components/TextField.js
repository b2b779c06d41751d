import { useState } from 'react';

import { AppTextInput } from './AppTextInput.js';
import { FormField, getInputFrameStyle } from './FormField.js';
import { useTheme } from '../utils/hooks/useTheme.js';

export function TextField({ label, counter, error, onBlur, style, inputStyle, ...inputProps }) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField label={label} counter={counter} error={error} style={style}>
      <AppTextInput
        label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[getInputFrameStyle(colors, { hasError: Boolean(error), isFocused }), inputStyle]}
        {...inputProps}
      />
    </FormField>
  );
}
