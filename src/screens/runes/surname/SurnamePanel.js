import { yupResolver } from '@hookform/resolvers/yup';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ScreenScrollView } from '../../../components/Screen.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { CHILD_TYPE_LABELS, PARENT_TYPE_LABELS } from '../../../constants/patronymics.js';
import { listEntries } from '../../../utils/database/entryRepository.js';
import { useContentQuery } from '../../../utils/hooks/useQuery.js';
import { surnameSchema } from '../../../utils/names/surnameSchema.js';
import { ActionRow } from '../ActionRow.js';
import { NameField } from './NameField.js';
import { SurnamePreview } from './SurnamePreview.js';

const FORM_OPTIONS = {
  mode: 'all',
  resolver: yupResolver(surnameSchema),
  defaultValues: { givenName: '', parentName: '', parentType: 'father', childType: 'son' },
};

function RoleField({ control, name, label, roleLabels }) {
  const options = Object.entries(roleLabels).map(([value, roleLabel]) => ({
    value,
    label: roleLabel,
  }));
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <SegmentedControl
          label={label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          style={styles.role}
        />
      )}
    />
  );
}

export function SurnamePanel() {
  const form = useForm(FORM_OPTIONS);
  const { control } = form;
  const { data: nameEntries = [] } = useContentQuery(listEntries, 'name');
  return (
    <ScreenScrollView hasBottomBar hasInputs>
      <NameField
        form={form}
        name="givenName"
        roleName="childType"
        label="Given name"
        placeholder="Any name"
        nameEntries={nameEntries}
      />
      <NameField
        form={form}
        name="parentName"
        roleName="parentType"
        label="Parent’s name"
        placeholder="Such as Helga"
        nameEntries={nameEntries}
      />
      <ActionRow>
        <RoleField
          control={control}
          name="childType"
          label="Child"
          roleLabels={CHILD_TYPE_LABELS}
        />
        <RoleField
          control={control}
          name="parentType"
          label="Parent"
          roleLabels={PARENT_TYPE_LABELS}
        />
      </ActionRow>
      <SurnamePreview control={control} nameEntries={nameEntries} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ role: { flexGrow: 1, flexBasis: 130 } });
