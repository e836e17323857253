import { approveAtBothTiers, createLeave } from '@tapak/dev/testing/applications';
import { createReportedRegency, finaliseReport, readPdfPages } from '@tapak/dev/testing/reports';
import { sendTap } from '@tapak/dev/testing/taps';
import { expect, test } from './support/fixtures';

async function readSharedPdf(standIns) {
  await expect.poll(async () => (await standIns.readSharedFiles()).length).toBe(1);
  const [file] = await standIns.readSharedFiles();
  return { ...file, text: (await readPdfPages(file.bytes)).join(' ') };
}

test('acceptance 10: PDF export', async ({ page, server, regency, openApp }) => {
  await server.advanceTo('2027-02-22 10:00');
  const standIns = await openApp(regency.head);
  await page.getByRole('tab', { name: 'Dashboard' }).click();

  await page.getByRole('button', { name: 'Export', exact: true }).click();
  await page.getByRole('button', { name: 'Export PDF' }).click();

  expect(await readSharedPdf(standIns)).toMatchObject({
    name: 'Rekap-Desa-Sukamaju-Februari-2027-DRAF.pdf',
    mimeType: 'application/pdf',
    text: expect.stringContaining(
      'Mengetahui, Kepala Desa Sukamaju Agus Supriyanto Sukamaju, 22 Februari 2027 Sekretaris Desa Dewi Anggraini',
    ),
  });
});

test("on the first of the month, Export leads the Head to last month's unchecked taps", async ({
  page,
  server,
  regency,
  openApp,
}) => {
  await server.advanceTo('2027-02-26 08:00');
  await sendTap(server, regency.official, 'in', { fields: { mocked: true } });
  await server.advanceTo('2027-03-01 09:00');
  await openApp(regency.head, { path: '/dashboard' });
  await expect(page.getByText('1 unusual tap is not checked')).toBeVisible();

  await page.getByRole('button', { name: 'Export', exact: true }).click();
  await page.getByRole('button', { name: 'Check and finalise' }).click();
  await page.getByRole('button', { name: '1 unusual tap is not checked' }).click();

  await expect(page.getByRole('button', { name: /Siti Maesaroh.*1 attempt/ })).toBeVisible();
});

test('after reopening, revision 1 lists the change and supersedes the first report', async ({
  page,
  server,
  openApp,
}) => {
  const regency = await createReportedRegency(server);

  async function finaliseAsHead() {
    const standIns = await openApp(regency.head);
    await page.getByRole('tab', { name: 'Dashboard' }).click();
    await page.getByRole('button', { name: 'February 2027 recap' }).click();
    await page.getByRole('button', { name: 'Finalise' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Finalise' }).click();
    await page.getByRole('button', { name: 'Open PDF' }).click();
    return readSharedPdf(standIns);
  }

  const firstReport = await finaliseAsHead();

  await openApp(regency.admin);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('button', { name: 'Tanjung 1 of 1 final' }).click();
  await page.getByRole('button', { name: 'Sukamaju' }).click();
  await page.getByRole('button', { name: 'Reopen', exact: true }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Surat dokter terlambat diserahkan');
  await page.getByRole('dialog').getByRole('button', { name: 'Reopen' }).click();
  await expect(page.getByText('Reopened by Hadi Prasetyo')).toBeVisible();

  const leave = await createLeave(regency.official, { type: 'sick', endDate: '2027-02-08' });
  await approveAtBothTiers(regency, leave.id);
  const revisedReport = await finaliseAsHead();
  await expect(page.getByText('Absent → Sick')).toBeVisible();
  await expect(page.getByText('6.0% → 4.0%')).toBeVisible();
  expect(revisedReport.text).toMatch(/Revisi 1.*Siti Maesaroh Tgl\. 8: TK → S/);

  await page.goto(firstReport.text.match(/http\S+\/verify\/\S+/)[0]);
  await expect(page.getByRole('heading', { name: 'Genuine, but superseded' })).toBeVisible();
});

test('the verification page leads a Monitor through sign-in to the original', async ({
  page,
  server,
}) => {
  const { head, monitor, villageId } = await createReportedRegency(server);
  const report = await finaliseReport(head, villageId);

  await page.goto(report.verificationUrl);
  await page.getByRole('link', { name: 'Open the original' }).click();
  await page.getByRole('textbox', { name: 'Employee ID or e-mail' }).fill(monitor.employeeId);
  await page.getByRole('textbox', { name: 'Password' }).fill(monitor.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Open PDF' }).click();

  expect((await download).suggestedFilename()).toBe('Rekap-Desa-Sukamaju-Februari-2027.pdf');
});
