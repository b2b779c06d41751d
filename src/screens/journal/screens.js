import { ROUTES } from '../../constants/routes.js';
import { NoteEditorScreen } from './NoteEditorScreen.js';

export const JOURNAL_SCREENS = { [ROUTES.noteEditor]: NoteEditorScreen };
