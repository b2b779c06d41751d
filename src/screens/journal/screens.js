import { NoteEditorScreen } from './NoteEditorScreen.js';
import { ROUTES } from '../../constants/routes.js';

export const JOURNAL_SCREENS = { [ROUTES.noteEditor]: NoteEditorScreen };
