export const SYSTEM_ERROR_TEXTS = {
  voiceActionInvalid: 'The shortcut sent details that can’t be read.',
  voiceActionOutdated:
    'Another timer has started since then, and it’s still running.',
  voiceProjectMissing: 'Create a project first.',
  voiceBreakTooLong: 'The break must be shorter than the entry.',
  undoUnavailable: 'Your timer has changed since then.',
};
