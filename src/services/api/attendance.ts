import type { MarkAttendance, OwnAttendance, QueryOf, RollCall } from '@/types/api';
import type { OutboxWrite } from '@/types/outbox';
import { formatDate } from '@/utils/dates';

import { sendRequest } from './client';

export type AttendanceWrite = OutboxWrite<'markAttendance', MarkAttendance, null>;

export function getRollCall(params: QueryOf<'getRollCall'>): Promise<RollCall> {
  return sendRequest({ url: '/attendance/roll-call', params });
}

export function getOwnAttendance(params: QueryOf<'getOwnAttendance'>): Promise<OwnAttendance> {
  return sendRequest({ url: '/attendance/me', params });
}

/** The write has the meeting's id, so the outbox holds one entry for a meeting however many members are marked. */
export function buildAttendanceWrite(meetingId: string, meetingDate: string, body: MarkAttendance): AttendanceWrite {
  return {
    id: meetingId,
    kind: 'markAttendance',
    method: 'patch',
    path: `/attendance/${meetingId}`,
    body,
    preview: null,
    title: `Attendance for ${formatDate(meetingDate, 'd MMM')}`,
  };
}
