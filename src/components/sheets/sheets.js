import {registerSheet} from 'react-native-actions-sheet';
import {PlusAdSheet} from '../plus/plus_ad_sheet';
import {ConfirmSheet} from './confirm_sheet';
import {MenuSheet} from './menu_sheet';
import {NoteEditorSheet} from './note_editor/note_editor_sheet';
import {PromptSheet} from './prompt_sheet';

registerSheet('confirm', ConfirmSheet);
registerSheet('menu', MenuSheet);
registerSheet('note-editor', NoteEditorSheet);
registerSheet('plus-ad', PlusAdSheet);
registerSheet('prompt', PromptSheet);
