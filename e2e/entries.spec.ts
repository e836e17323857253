import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 800 } });

test.describe('desk console', () => {
  test('signs in without violating the Content Security Policy', async ({
    page,
    regency,
    openConsole,
  }) => {
    const violations: string[] = [];
    await page.exposeFunction('reportViolation', (directive) => violations.push(directive));
    await page.addInitScript(() => {
      document.addEventListener('securitypolicyviolation', (event) => {
        window.reportViolation(event.violatedDirective);
      });
    });

    await openConsole(null);
    await page.getByLabel('Employee ID or e-mail').fill(regency.admin.employeeId);
    await page.getByLabel('Password', { exact: true }).fill(regency.admin.password);
    await page.getByRole('button', { name: 'Sign in' }).click();

    await expect(page.getByText(regency.admin.fullName).first()).toBeVisible();
    expect(violations).toEqual([]);
  });
});

test.describe('dev panel', () => {
  test('takes the app in the phone frame offline', async ({ page, regency, openApp }) => {
    await openApp(regency.official, { layout: 'phone' });
    const app = page.frameLocator('iframe');
    await expect(app.getByRole('tab', { name: 'History' })).toBeVisible();

    await page.getByRole('button', { name: 'Offline' }).click();

    await expect(app.getByText('You are offline')).toBeVisible();
  });
});
