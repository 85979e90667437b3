import type { ReactNode } from 'react';

import { RosterGuide } from '@/components/roster/RosterGuide';
import { RosterPreview } from '@/components/roster/RosterPreview';
import { RosterResult } from '@/components/roster/RosterResult';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { HeroSkeleton, RowsSkeleton, SkeletonPulse } from '@/components/ui/Skeleton';
import { useDependencies } from '@/context/DependenciesContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRunIfActive } from '@/hooks/useCurrentMember';
import { useRosterImport, useRosterPreview } from '@/hooks/useRoster';
import { getErrorMessage } from '@/services/api/errors';

export function RosterImportScreen(): ReactNode {
  return (
    <Screen
      header={<ScreenHeader title="Import roster" />}
      hasConnectionBanner={false}
      controls={<OfflineBanner consequence="Importing needs a connection." />}
    >
      <ImportStep />
    </Screen>
  );
}

/** Choosing a file, then its preview, then the result. */
function ImportStep(): ReactNode {
  const { documentPicker } = useDependencies();
  const runIfActive = useRunIfActive('admin');
  const preview = useRosterPreview();
  const rosterImport = useRosterImport();
  const picker = useAsyncAction(async () => {
    const file = await documentPicker.pickDocument();
    if (file) preview.mutate(file);
  });
  const chooseFile = () => runIfActive(picker.run);

  if (rosterImport.isSuccess) return <RosterResult result={rosterImport.data} />;
  if (preview.isSuccess) {
    return (
      <RosterPreview
        fileName={preview.variables.name}
        preview={preview.data}
        onChooseFile={chooseFile}
        save={(sendInvitations) => rosterImport.mutateAsync({ file: preview.variables, sendInvitations })}
      />
    );
  }
  return (
    <>
      <ScrollContent key={preview.status}>
        {preview.isError && (
          <Banner
            tone="danger"
            icon="alert-circle"
            message={`${preview.variables.name}\n${getErrorMessage(preview.error)}`}
          />
        )}
        {preview.isPending ? (
          <SkeletonPulse>
            <HeroSkeleton />
            <RowsSkeleton />
          </SkeletonPulse>
        ) : (
          <RosterGuide />
        )}
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={preview.isPending ? 'Reading your file' : 'Choose a file'}
          icon="document-attach-outline"
          isLoading={preview.isPending}
          onPress={chooseFile}
        />
      </ScreenFooter>
    </>
  );
}
