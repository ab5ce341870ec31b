export const DEMO_OWNER_EMAIL = 'maya@example.com';
