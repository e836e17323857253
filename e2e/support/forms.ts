import type { Page } from '@playwright/test';

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name: new RegExp(`^${label}`) }).fill(value);
  }
}

/** Presses the button whose accessible name starts with `name`. */
export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

export async function selectOption(
  page: Page,
  pickerName: string,
  optionName: string,
): Promise<void> {
  await pressButton(page, pickerName);
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
}

/** Confirms `value` in the date or time dialog that is open. */
export async function enterDialogValue(page: Page, value: string): Promise<void> {
  const input = page.locator('input[type=date], input[type=time]');
  await input.fill(value);
  await input.press('Enter');
}
