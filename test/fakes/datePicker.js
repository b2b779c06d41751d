import { TextInput } from 'react-native';

function InlinePicker({ value, onChange }) {
  return <TextInput aria-label="Picker value" value={value} onChangeText={onChange} />;
}

export const fakeDatePicker = { InlinePicker };
