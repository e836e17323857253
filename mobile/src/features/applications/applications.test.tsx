import { screen, userEvent } from '@testing-library/react-native';
import { replyWithJson } from '../../../../dev/app/testing/fakeApi';
import {
  createSignedInPlatform,
  pressButton,
  renderApp,
} from '../../../../dev/app/testing/renderApp';
import { createOverview } from '../../../../dev/app/testing/responses';

const TODAY = '2027-02-01';

/** Opens an inbox that holds one unread notification of `event`. */
async function openInbox(platform, event) {
  const notification = { id: 'n-1', title: 'Notice', at: `${TODAY}T00:01:00+07:00`, event };
  platform.api.setReplies(
    'GET /notifications',
    replyWithJson({ items: [notification], next: null }),
  );
  await renderApp(platform);
  await pressButton('Notifications');
}

test("Home counts an approver's queue", async () => {
  const platform = createSignedInPlatform({ role: 'head' });
  platform.api.setReplies(
    'GET /approvals',
    replyWithJson({ items: [], next: null, totalCount: 2 }),
  );

  await renderApp(platform);

  expect(screen.getByRole('button', { name: '2 applications need your decision' })).toBeVisible();
});

test('the leave form cannot be submitted while a picked photo is being shrunk', async () => {
  const platform = createSignedInPlatform();
  platform.api.setReplies('GET /leave', replyWithJson({ items: [], next: null, totalCount: 0 }));
  platform.ports.files.pickFiles = async () => [{ uri: 'file:///a.jpg', mimeType: 'image/jpeg' }];
  platform.ports.files.shrinkImage = () => new Promise(() => undefined);
  await renderApp(platform);
  await userEvent.press(screen.getByRole('tab', { name: 'Leave' }));
  await pressButton(/^New/);

  await pressButton('Files');

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

describe('the correction form', () => {
  async function openCorrectionForm(status, final = false) {
    const platform = createSignedInPlatform();
    const days = [createOverview({ status, closed: true }).today];
    platform.api.setReplies('GET /history', replyWithJson({ days, final }));
    await openInbox(platform, { kind: 'missing_out_tap', date: TODAY });
    await pressButton('Ask for a correction');
  }

  test('selects the part that the notification is about', async () => {
    await openCorrectionForm('late_early');

    expect(screen.getByRole('radio', { name: 'Departure' })).toBeChecked();
  });

  test('corrects an absent day only as a whole', async () => {
    await openCorrectionForm('absent');

    expect(screen.getByText(/present and on time all day/)).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test.each([
    ['a day that has been excused since', 'present', false, /Nothing on this day needs/],
    ['a final month', 'early', true, /report is final/],
  ])('is not offered for %s', async (_description, status, final, expectedText) => {
    await openCorrectionForm(status, final);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
  });
});

describe("the detail of the user's own leave", () => {
  async function openLeaveDetail(role, status) {
    const platform = createSignedInPlatform({ role });
    const leave = {
      id: 'leave-1',
      kind: 'leave',
      type: 'duty',
      userId: 'user-1',
      status,
      date: null,
      startDate: TODAY,
      endDate: '2027-02-05',
      resumesOn: null,
      reason: 'Training in the regency capital',
      workDays: 5,
      attachments: [],
      approvals: [],
      timeline: [],
      deciderNames: [],
    };
    platform.api.setReplies(`GET /leave/${leave.id}`, replyWithJson(leave));
    await openInbox(platform, { kind: 'application_rerouted', applicationId: leave.id });
    await pressButton(/Notice/);
  }

  test('says that pending leave excuses nothing yet', async () => {
    await openLeaveDetail('official', 'pending_head');

    expect(screen.getByText(/Until it is approved/)).toBeVisible();
  });

  test('says who can end approved leave early', async () => {
    await openLeaveDetail('official', 'approved');

    expect(screen.getByText(/Ask the Head to end this leave/)).toBeVisible();
  });

  test('asks a Secretary to name an acting approver', async () => {
    await openLeaveDetail('secretary', 'approved');

    expect(screen.getByRole('button', { name: /Who decides while you are away/ })).toBeVisible();
  });
});

test('a PNG within the size limit is attached and previewed without being shrunk', async () => {
  const platform = createSignedInPlatform();
  platform.api.setReplies('GET /leave', replyWithJson({ items: [], next: null, totalCount: 0 }));
  const png = {
    uri: 'file:///surat.png',
    name: 'surat.png',
    mimeType: 'image/png',
    byteCount: 2048,
  };
  platform.ports.files.pickFiles = async () => [png];
  platform.ports.files.shrinkImage = jest.fn();
  await renderApp(platform);
  await pressButton(/Apply for leave/);

  await pressButton('Files');
  await pressButton('surat.png');

  expect(screen.getByLabelText('Share')).toBeOnTheScreen();
  expect(platform.ports.files.shrinkImage).not.toHaveBeenCalled();
});
