export const DEMO_OWNER_EMAIL = 'maya@example.com';
export const DEMO_ASSISTANT_EMAIL = 'jules@example.com';
export const DEMO_MEMBER_EMAIL = 'amara@example.com';
