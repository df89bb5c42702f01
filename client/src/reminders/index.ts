export * from "./hooks";
export { cancelAllAlerts, requestNotificationPermission, startReminders } from "./service";
export { useNotificationRoute } from "./use-notification-route";
export { useNow } from "./use-now";
