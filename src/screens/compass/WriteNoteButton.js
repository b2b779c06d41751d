import { StackActions, useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button.js';
import { ROUTES } from '../../constants/routes.js';
import { buildNoteOrigin } from '../../utils/compass/describeSpin.js';

export function WriteNoteButton({ spin, runes, ...buttonProps }) {
  const navigation = useNavigation();

  function openNoteEditor() {
    const origin = buildNoteOrigin(spin, runes);
    navigation.dispatch(StackActions.push(ROUTES.noteEditor, { origin }));
  }

  return <Button label="Write about it" onPress={openNoteEditor} {...buttonProps} />;
}
