import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useNeedsBusinessDetails } from '@/hooks/useCurrentMember';

export function OwnProfileActions({ onShare }: { onShare(): void }): ReactNode {
  const navigation = useNavigation();
  const needsBusinessDetails = useNeedsBusinessDetails();
  const openForm = () => navigation.navigate('EditProfile');
  return (
    <>
      {needsBusinessDetails && (
        <Banner
          tone="info"
          icon="person-circle-outline"
          message="Add your business so members can find you."
          onPress={openForm}
        />
      )}
      <Row>
        <Button label="Edit profile" icon="create-outline" size="small" fill onPress={openForm} />
        <Button label="Share contact" icon="share-outline" variant="secondary" size="small" fill onPress={onShare} />
      </Row>
    </>
  );
}
