import {MAX_DISPLAY_NAME_LENGTH} from '../../utils/limits';
import {getNameError} from '../../utils/text';
import {promptText} from '../sheets/prompts';

/** Asks for the display name and saves it. Resolves to false if dismissed. */
export async function promptDisplayName(settings, submitLabel) {
  const displayName = await promptText({
    title: 'What’s your name?',
    message: 'People on your shared boards see it.',
    label: 'Your name',
    initialText: settings.record.displayName,
    submitLabel,
    getError: name => getNameError(name, MAX_DISPLAY_NAME_LENGTH),
    inputProps: {autoCapitalize: 'words', autoComplete: 'given-name'},
  });
  if (displayName) {
    settings.editSettings({displayName});
  }
  return Boolean(displayName);
}

/** Resolves to whether the user has a display name, after asking for a missing one. */
export async function ensureDisplayName(settings) {
  return (
    settings.record.displayName !== '' ||
    promptDisplayName(settings, 'Continue')
  );
}
