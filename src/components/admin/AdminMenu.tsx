import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { AdminArea } from '@/constants/adminAreas';

export function AdminMenu({ areas }: { areas: readonly AdminArea[] }): ReactNode {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {areas.map(({ screen, title, description, icon, tone }) => (
        <ListRow
          key={screen}
          title={title}
          subtitle={description}
          leading={<IconDisc icon={icon} tone={tone} />}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </RowGroup>
  );
}
