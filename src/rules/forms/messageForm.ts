import { validateMessage } from '../agreements/agreementValidation';
import type { MessageFields } from '../records';
import { createFormResult, type FormResult } from './formResult';

export const EMPTY_MESSAGE_FIELDS: MessageFields = { direction: 'sent', body: '' };

export function parseMessageForm(values: MessageFields): FormResult<MessageFields, MessageFields> {
  const fields = { direction: values.direction, body: values.body.trim() };
  return createFormResult(fields, validateMessage(fields));
}
