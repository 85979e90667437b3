import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { ATTENDANCE_MARKS, MARK_VALUES } from '@/constants/meetings';
import type { AttendanceMark } from '@/types/api';

export function MarkCountPills({ marks }: { marks: (AttendanceMark | null)[] }): ReactNode {
  return (
    <Row wrap gap="xs">
      {MARK_VALUES.map((value) => {
        const { label, tone } = ATTENDANCE_MARKS[value];
        return <Pill key={value} tone={tone} label={`${marks.filter((mark) => mark === value).length} ${label}`} />;
      })}
    </Row>
  );
}
