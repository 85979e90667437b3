import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { auditEventSchema } from '../audit/schemas.js';
import { memberSchema } from '../members/schemas.js';
import { restoreAccess, revokeAccess } from './accessService.js';
import { resendInvitation } from './inviteService.js';
import { getAdminMember, listAdminMembers, listMemberHistory } from './listService.js';
import { renewMemberships, sendReminders } from './renewalService.js';
import * as schemas from './schemas.js';
import { createMember, updateMember } from './service.js';
import { sendUnsentInvitations } from './unsentInvitationsService.js';

export const memberAdminRoutes = [
  defineRoute({
    operationId: 'createMember',
    summary:
      'Invite a member to a chapter. A revoked or rejected invite to the same email is reopened under its own id',
    method: 'post',
    path: '/members',
    access: 'activeLeader',
    body: schemas.createMemberSchema,
    status: 201,
    response: memberSchema,
    handler: ({ context, body }) => createMember(context, body),
  }),
  defineRoute({
    operationId: 'updateMember',
    summary: 'Edit one’s own profile, or a member’s record as their leader. Assigning an office replaces its holder',
    method: 'patch',
    path: '/members/{id}',
    access: 'member',
    params: idParamsSchema,
    body: schemas.updateMemberSchema,
    response: memberSchema,
    handler: ({ context, params, body }) => updateMember(context, params.id, body),
  }),
  defineRoute({
    operationId: 'listAdminMembers',
    summary: 'List a chapter’s members for its leaders, with the count under each filter',
    method: 'get',
    path: '/admin/members',
    access: 'leader',
    query: schemas.adminMemberListQuerySchema,
    response: schemas.adminMemberPageSchema,
    handler: ({ context, query }) => listAdminMembers(context, query),
  }),
  defineRoute({
    operationId: 'getAdminMember',
    summary: 'Get a member’s record, its history and what the caller may do to it',
    method: 'get',
    path: '/admin/members/{id}',
    access: 'leader',
    params: idParamsSchema,
    response: schemas.adminMemberDetailSchema,
    handler: ({ context, params }) => getAdminMember(context, params.id),
  }),
  defineRoute({
    operationId: 'listMemberHistory',
    summary: 'List who changed what in a member’s record, newest first',
    method: 'get',
    path: '/admin/members/{id}/history',
    access: 'leader',
    params: idParamsSchema,
    query: schemas.historyQuerySchema,
    response: createPageSchema(auditEventSchema),
    handler: ({ context, params, query }) => listMemberHistory(context, params.id, query.cursor?.eventId),
  }),
  defineRoute({
    operationId: 'resendInvitation',
    summary: 'Email the invitation to a member who has not signed in',
    method: 'post',
    path: '/admin/members/{id}/invitation',
    access: 'activeLeader',
    params: idParamsSchema,
    handler: ({ context, params }) => resendInvitation(context, params.id),
  }),
  defineRoute({
    operationId: 'sendUnsentInvitations',
    summary: 'Email the invitation to every invited member of a chapter who has not been sent one',
    method: 'post',
    path: '/admin/members/invitations',
    access: 'activeLeader',
    body: schemas.sendUnsentInvitationsSchema,
    handler: ({ context, body }) => sendUnsentInvitations(context, body.chapterId),
  }),
  defineRoute({
    operationId: 'revokeAccess',
    summary: 'Revoke a member’s access or their invite',
    method: 'post',
    path: '/admin/members/{id}/revoke',
    access: 'activeLeader',
    params: idParamsSchema,
    handler: ({ context, params }) => revokeAccess(context, params.id),
  }),
  defineRoute({
    operationId: 'restoreAccess',
    summary: 'Restore a member’s revoked access',
    method: 'post',
    path: '/admin/members/{id}/restore',
    access: 'activeLeader',
    params: idParamsSchema,
    handler: ({ context, params }) => restoreAccess(context, params.id),
  }),
  defineRoute({
    operationId: 'renewMemberships',
    summary: 'Extend memberships to the given dates, all or none',
    method: 'post',
    path: '/admin/members/renewals',
    access: 'activeLeader',
    body: schemas.renewMembershipsSchema,
    handler: ({ context, body }) => renewMemberships(context, body),
  }),
  defineRoute({
    operationId: 'sendRenewalReminders',
    summary: 'Remind expiring or expired members to renew, by email and notification',
    method: 'post',
    path: '/admin/members/reminders',
    access: 'activeLeader',
    body: schemas.sendRemindersSchema,
    response: schemas.reminderResultSchema,
    handler: ({ context, body }) => sendReminders(context, body.memberIds),
  }),
];
