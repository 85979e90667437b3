import { showSuccess, showWarning } from '@/services/feedback';

import { showReplayOutcome } from './replayFeedback';

jest.mock('@/services/feedback');

const SENT_REFERRAL = { kind: 'createReferral', status: 'sent', title: 'Referral to Bala Nair' };

beforeEach(() => jest.clearAllMocks());

it('counts several sent entries in one toast', () => {
  showReplayOutcome([SENT_REFERRAL, SENT_REFERRAL]);

  expect(showSuccess.mock.calls).toEqual([['Sent · 2 saved items']]);
});

it('reports a refusal instead of the sent entries', () => {
  showReplayOutcome([SENT_REFERRAL, { kind: 'createOneToOne', status: 'failed', title: '1-to-1 with Dev Patel' }]);

  expect(showWarning).toHaveBeenCalledWith('Couldn’t send · 1-to-1 with Dev Patel. Fix it from Home.');
  expect(showSuccess).not.toHaveBeenCalled();
});

it('shows no toast for sent attendance marks', () => {
  showReplayOutcome([{ kind: 'markAttendance', status: 'sent', title: 'Attendance for 7 Jan' }]);

  expect(showSuccess).not.toHaveBeenCalled();
});
