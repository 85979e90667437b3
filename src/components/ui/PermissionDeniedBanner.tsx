import type { ReactNode } from 'react';

import { useDependencies } from '@/context/DependenciesContext';
import { showError } from '@/services/feedback';

import { Banner } from './Banner';

/** Shown after the member refuses access to `resourceName`, such as "camera". It opens the phone's Settings. */
export function PermissionDeniedBanner({ resourceName }: { resourceName: string }): ReactNode {
  const { links } = useDependencies();
  return (
    <Banner
      tone="warning"
      icon="lock-closed-outline"
      message={`Mandali can’t use your ${resourceName}. Open Settings to allow it.`}
      onPress={() => void links.openSettings().catch(showError)}
    />
  );
}
