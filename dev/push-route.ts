/** Where a development client opens the socket that stands in for a push vendor. */
export const PUSH_ROUTE = '/dev/push';
