import account from './account.json';
import appointments from './appointments.json';
import auth from './auth.json';
import automations from './automations.json';
import availability from './availability.json';
import calls from './calls.json';
import campaigns from './campaigns.json';
import common from './common.json';
import contacts from './contacts.json';
import courses from './courses.json';
import dashboard from './dashboard.json';
import device from './device.json';
import forms from './forms.json';
import funnels from './funnels.json';
import help from './help.json';
import imports from './imports.json';
import inbox from './inbox.json';
import payments from './payments.json';
import search from './search.json';
import segments from './segments.json';
import settings from './settings.json';
import sync from './sync.json';
import team from './team.json';

export const ENGLISH = {
  account,
  appointments,
  auth,
  automations,
  availability,
  calls,
  campaigns,
  common,
  contacts,
  courses,
  dashboard,
  device,
  forms,
  funnels,
  help,
  imports,
  inbox,
  payments,
  search,
  segments,
  settings,
  sync,
  team,
};
