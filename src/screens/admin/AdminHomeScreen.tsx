import type { ReactNode } from 'react';

import { AdminMenu } from '@/components/admin/AdminMenu';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { CHAPTER_ADMIN_AREAS, SUPER_ADMIN_AREAS } from '@/constants/adminAreas';
import { ROLE_LABELS } from '@/constants/members';
import { useCurrentMember } from '@/hooks/useCurrentMember';

export function AdminHomeScreen(): ReactNode {
  const { role } = useCurrentMember();
  const rolePill = <Pill label={ROLE_LABELS[role]} icon="shield-checkmark" tone="primary" />;
  return (
    <Screen header={<TabHeader title="Admin" trailing={rolePill} />}>
      <ScrollContent>
        <AdminMenu areas={CHAPTER_ADMIN_AREAS} />
        {role === 'superAdmin' && (
          <>
            <SectionLabel>All chapters</SectionLabel>
            <AdminMenu areas={SUPER_ADMIN_AREAS} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
