export const MEMBERSHIP_EXPIRED_MESSAGE = 'Membership expired – contact your chapter';
export const NEEDS_CONNECTION_MESSAGE = 'This needs a connection. Check yours and try again.';
export const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';
export const UNREACHABLE_MESSAGE = 'Can’t reach Mandali. Check your connection.';
