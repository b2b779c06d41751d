import { StackActions, useNavigation } from '@react-navigation/native';

import { ROUTES } from '../../constants/routes.js';

/** Returns openNoteEditor(origin), which starts a note about { targetType, targetId, label, quote? }. */
export function useOpenNoteEditor() {
  const navigation = useNavigation();
  return (origin) => navigation.dispatch(StackActions.push(ROUTES.noteEditor, { origin }));
}
