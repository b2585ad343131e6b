/** The Android channel of local notifications, and of pushes through the manifest's default. */
export const NOTIFICATION_CHANNEL_ID = 'deliveries';
