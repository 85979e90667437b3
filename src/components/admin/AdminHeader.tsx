import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAdminChapter } from '@/hooks/useAdminChapter';
import { useCurrentMember } from '@/hooks/useCurrentMember';

/** The header of a screen about one chapter. It names the chapter for a Super Admin, who manages several. */
export function AdminHeader(props: { title: string; trailing?: ReactNode }): ReactNode {
  const { role } = useCurrentMember();
  const chapter = useAdminChapter();
  return <ScreenHeader {...props} subtitle={role === 'superAdmin' ? chapter.name : undefined} />;
}
