import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { AdminArea } from '@/constants/adminAreas';
import type { AdminAreaSubtitles } from '@/utils/adminOverview';

interface AdminMenuProps {
  areas: readonly AdminArea[];
  /** An area without one shows its fixed description. */
  subtitles?: AdminAreaSubtitles;
}

export function AdminMenu({ areas, subtitles }: AdminMenuProps): ReactNode {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {areas.map(({ screen, title, description, icon, tone }) => (
        <ListRow
          key={screen}
          title={title}
          subtitle={subtitles?.[screen] ?? description}
          leading={<IconDisc icon={icon} tone={tone} />}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </RowGroup>
  );
}
