import type {
  AutomationResponse,
  CampaignResponse,
  ContactResponse,
  ConversationDetail,
  ConversationListItem,
  MessageResponse,
  RunCounts,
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
    isRetryable: false,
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

export const DRAFT_CAMPAIGN: CampaignResponse = {
  id: 'campaign-1',
  workspaceId: 'workspace-1',
  name: 'Doors open Friday',
  channel: 'sms',
  status: 'draft',
  segmentId: null,
  segmentName: null,
  isForAllContacts: false,
  subject: '',
  body: '',
  startErrorCode: null,
  updatedAt: '2027-01-11T14:00:00Z',
  scheduledAt: null,
  startedAt: null,
  isOverdue: false,
  pendingCount: 0,
  sentCount: 0,
  failedCount: 0,
  skippedCount: 0,
  clickedCount: 0,
  unsubscribedCount: 0,
  retryableCount: 0,
  unconfirmedCount: 0,
};

export function buildAutomation(runCounts: Partial<RunCounts>): AutomationResponse {
  return {
    id: 'automation-1',
    workspaceId: 'workspace-1',
    name: 'Welcome',
    enabled: true,
    createdAt: '2027-01-11T14:00:00Z',
    trigger: { type: 'form_submitted', filter: { formId: null } },
    steps: [],
    problems: [],
    recordNames: {},
    runCounts: { started: 0, active: 0, done: 0, failed: 0, ...runCounts },
    activeCounts: {},
    sentCounts: {},
  };
}
