import type { ReactNode } from 'react';

import { ActionTile } from '@/components/ui/ActionTile';
import { Row } from '@/components/ui/Layout';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { CachedAdminMember } from '@/hooks/useAdminMembers';
import { useRemindAction } from '@/hooks/useMemberAdminActions';
import { useOpenLink } from '@/hooks/useOpenLink';
import { buildCallUrl, buildEmailUrl, buildWhatsAppUrl } from '@/utils/contactLinks';

/** WhatsApp and Email open the leader's own apps with the reminder written. Notify has Mandali send it. */
export function ReminderSection({ member }: { member: CachedAdminMember }): ReactNode {
  const openLink = useOpenLink();
  const notification = useRemindAction([member]);
  const { phone, email, reminder } = member;
  const mail = reminder && { subject: reminder.subject, body: reminder.text };
  return (
    <>
      <SectionHeading>Remind to renew</SectionHeading>
      <Row>
        {phone !== null && (
          <>
            <ActionTile label="Call" icon="call" tone="primary" onPress={() => openLink(buildCallUrl(phone))} />
            <ActionTile
              label="WhatsApp"
              icon="logo-whatsapp"
              tone="success"
              onPress={() => openLink(buildWhatsAppUrl(phone, reminder?.text))}
            />
          </>
        )}
        {email !== null && (
          <ActionTile label="Email" icon="mail" tone="info" onPress={() => openLink(buildEmailUrl(email, mail))} />
        )}
        <ActionTile label="Notify" icon="notifications" tone="warning" onPress={notification.run} />
      </Row>
    </>
  );
}
