export const APP_KEY_PREFIX = 'handsel:';
export const INDEX_KEY = `${APP_KEY_PREFIX}index`;
export const DOCUMENT_KEY_PREFIX = `${APP_KEY_PREFIX}document:`;
export const FORM_DRAFT_KEY_PREFIX = `${APP_KEY_PREFIX}formDraft:`;
export const REMINDER_PROMPT_KEY = `${APP_KEY_PREFIX}reminderPrompt`;
export const RESERVE_KEY = `${APP_KEY_PREFIX}reserve`;
