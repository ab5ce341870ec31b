import { useAdapters } from '@/context/AdaptersContext';
import { useWorkspace } from '@/context/WorkspaceContext';

const SETTINGS_SECTIONS = [
  {
    name: 'business',
    rows: [
      { name: 'workspace', href: '/settings/workspace', icon: 'briefcase', tone: 'blue' },
      { name: 'brand', href: '/settings/brand', icon: 'color-palette', tone: 'pink' },
      { name: 'users', href: '/settings/users', icon: 'people', tone: 'violet' },
    ],
  },
  {
    name: 'connections',
    rows: [
      { name: 'payments', href: '/settings/payments', icon: 'card', tone: 'green' },
      { name: 'channels', href: '/settings/channels', icon: 'chatbubbles', tone: 'amber' },
      { name: 'calendars', href: '/settings/calendars', icon: 'calendar', tone: 'violet' },
      { name: 'domains', href: '/settings/domains', icon: 'globe', tone: 'sky' },
    ],
  },
  {
    name: 'clients',
    rows: [
      { name: 'reminders', href: '/settings/reminders', icon: 'alarm', tone: 'violet' },
      { name: 'customFields', href: '/settings/custom-fields', icon: 'list', tone: 'sky' },
      { name: 'savedReplies', href: '/settings/saved-replies', icon: 'flash', tone: 'amber' },
    ],
  },
  {
    name: 'you',
    rows: [
      {
        name: 'notifications',
        href: '/settings/notifications',
        icon: 'notifications',
        tone: 'amber',
      },
      { name: 'security', href: '/settings/security', icon: 'shield-checkmark', tone: 'green' },
      { name: 'plan', href: '/settings/plan', icon: 'sparkles', tone: 'violet' },
    ],
  },
  {
    name: 'support',
    rows: [
      { name: 'help', href: '/settings/help', icon: 'help-buoy', tone: 'sky' },
      { name: 'export', href: '/settings/export', icon: 'archive', tone: 'blue' },
    ],
  },
] as const;

type SectionDefinition = (typeof SETTINGS_SECTIONS)[number];
type SettingsRow = SectionDefinition['rows'][number];

interface SettingsSection {
  name: SectionDefinition['name'];
  rows: SettingsRow[];
}

/** Leaves out the rows that would open only to refuse this user. */
export function useSettingsSections(): SettingsSection[] {
  const hasBilling = useAdapters().billing !== undefined;
  const isOwner = useWorkspace().role === 'owner';
  const isShownByName: Partial<Record<SettingsRow['name'], boolean>> = {
    workspace: isOwner,
    export: isOwner,
    plan: isOwner && hasBilling,
  };
  return SETTINGS_SECTIONS.map(({ name, rows }) => ({
    name,
    rows: rows.filter((row) => isShownByName[row.name] ?? true),
  }));
}
