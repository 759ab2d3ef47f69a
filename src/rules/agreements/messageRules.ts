import { findById } from '../collections';
import type { Id, Message, MessageFields } from '../records';
import { createFailure, createNotFoundFailure, createSuccess, type Rule } from '../rule';
import { removeById } from '../updates';
import { getFirstError } from '../validation';
import { validateMessage } from './agreementValidation';
import { findEditableAgreement } from './editableAgreement';

export const addMessage: Rule<{ agreementId: Id; fields: MessageFields }> = (
  workspace,
  { agreementId, fields },
  { now, createId },
) => {
  const lookup = findEditableAgreement(workspace, agreementId);
  if (!lookup.ok) return lookup;
  const inputError = getFirstError(validateMessage(fields));
  if (inputError) return createFailure('invalid_input', inputError);
  const message: Message = { ...fields, id: createId(), agreementId, at: now };
  return createSuccess({ ...workspace, messages: [...workspace.messages, message] });
};

export const deleteMessage: Rule<{ messageId: Id }> = (workspace, { messageId }) => {
  const message = findById(workspace.messages, messageId);
  if (!message) return createNotFoundFailure('message');
  const lookup = findEditableAgreement(workspace, message.agreementId);
  if (!lookup.ok) return lookup;
  return createSuccess({ ...workspace, messages: removeById(workspace.messages, messageId) });
};
