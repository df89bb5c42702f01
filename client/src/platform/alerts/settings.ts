// Only Android has these settings.

export const allowsExactAlarms = async (): Promise<boolean> => true;
export const openExactAlarmSettings: (() => Promise<void>) | null = null;
export const openAlertChannelSettings: (() => Promise<void>) | null = null;
