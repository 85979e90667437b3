import { buildAttendanceWrite } from '@/services/api/attendance';

import { mergeAttendanceWrite } from './attendanceEntries';

const buildWrite = (...marks) => buildAttendanceWrite('meeting', '2027-01-07', { marks });
const ashaAbsent = { memberId: 'asha', mark: 'absent' };
const ashaPresent = { memberId: 'asha', mark: 'present' };
const balaPresent = { memberId: 'bala', mark: 'present' };

describe('mergeAttendanceWrite', () => {
  it.each(['pending', 'failed'])('keeps the marks of a %s entry', (status) => {
    const entries = mergeAttendanceWrite([{ ...buildWrite(ashaAbsent), status }], buildWrite(balaPresent));

    expect(entries).toMatchObject([{ status: 'pending', body: { marks: [ashaAbsent, balaPresent] } }]);
  });

  it('drops the marks of a sent entry', () => {
    const entries = mergeAttendanceWrite([{ ...buildWrite(ashaAbsent), status: 'sent' }], buildWrite(balaPresent));

    expect(entries).toMatchObject([{ body: { marks: [balaPresent] } }]);
  });

  it('keeps only the later mark of a member', () => {
    const entries = mergeAttendanceWrite([{ ...buildWrite(ashaAbsent), status: 'pending' }], buildWrite(ashaPresent));

    expect(entries).toMatchObject([{ body: { marks: [ashaPresent] } }]);
  });
});
