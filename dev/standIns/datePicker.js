function InlinePicker({ mode, value, maximumDate, isDark, onChange }) {
  return (
    <input
      aria-label={mode === 'date' ? 'Date picker' : 'Time picker'}
      type={mode}
      defaultValue={value}
      max={maximumDate}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{ padding: 14, fontSize: 18, colorScheme: isDark ? 'dark' : 'light' }}
    />
  );
}

export const browserDatePicker = { InlinePicker };
