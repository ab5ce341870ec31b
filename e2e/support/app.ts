import type { Page } from '@playwright/test';

import type { Account } from './api';

/** Opens the app at `path`, signed in to the account's workspace. */
export async function openApp(page: Page, { tokens, workspaceId }: Account, path = '/') {
  await page.addInitScript(
    (session) => {
      // The script also runs on a reload, which must keep rotated or deleted tokens.
      if (window !== window.top || !location.host || localStorage.getItem('dev/isSessionSeeded'))
        return;
      localStorage.setItem('dev/isSessionSeeded', 'true');
      localStorage.setItem('dev/tokens', JSON.stringify(session.tokens));
      localStorage.setItem(`larkline/${session.tokens.userId}/workspaceId`, session.workspaceId);
    },
    { tokens, workspaceId },
  );
  await page.goto(path);
}

/** Screens below the current one stay in the DOM, so text is matched only where it is visible. */
export function getVisibleText(page: Page, text: string | RegExp) {
  const accessibleElements = page.locator(':not([aria-hidden="true"] *)');
  return page.getByText(text, { exact: true }).and(accessibleElements).filter({ visible: true });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string | RegExp) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Chooses `optionLabel` in the SelectField called `fieldLabel`, the last one if there are several. */
export async function selectOption(page: Page, fieldLabel: string, optionLabel: string) {
  await page
    .getByRole('button', { name: `${fieldLabel}:` })
    .last()
    .click();
  await page.getByRole('dialog').last().getByText(optionLabel, { exact: true }).click();
}
