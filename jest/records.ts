import type {
  ContactResponse,
  ConversationDetail,
  ConversationListItem,
  MessageResponse,
} from '@/services/api/generated';
import { buildLocalContact } from '@/services/offline/localContacts';

import { TEST_WORKSPACE_ID } from './testSession';

const CREATED_AT = '2027-01-01T00:00:00Z';
const COLORS = { background: '#FFFFFF', text: '#000000', muted: '#555555', accent: '#9A3F1E' };

export const PAGE_THEME = {
  id: 'brand',
  fontPair: 'warm',
  cardRadius: 12,
  buttonRadius: 12,
  surfaces: { page: COLORS, card: COLORS, tint: COLORS, accent: COLORS, inverse: COLORS },
};

export function buildContact(index: number): ContactResponse {
  const fields = { id: `contact-${index}`, firstName: 'Contact', lastName: String(index) };
  return buildLocalContact(TEST_WORKSPACE_ID, fields, CREATED_AT);
}

export function buildMessage(index: number): MessageResponse {
  return {
    id: `message-${index}`,
    conversationId: 'conversation-0',
    channel: 'sms',
    direction: 'in',
    status: 'received',
    errorCode: null,
    subject: null,
    body: `Message ${index}`,
    authorName: null,
    durationSec: null,
    attachments: [],
    mediaUrl: null,
    providerId: null,
    sentAt: CREATED_AT,
  };
}

export function buildConversation(index: number): ConversationDetail & ConversationListItem {
  const contact = buildContact(index);
  return {
    id: `conversation-${index}`,
    workspaceId: TEST_WORKSPACE_ID,
    contactId: contact.id,
    contact,
    channel: 'sms',
    lastAt: CREATED_AT,
    lastMessage: buildMessage(index),
    unread: 0,
    isDone: false,
    assignee: null,
    sendRestriction: null,
    replySubject: null,
  };
}
