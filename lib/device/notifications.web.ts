/** A browser cannot schedule a notification, and callers check this before anything else. */
export const CAN_NOTIFY = false;
