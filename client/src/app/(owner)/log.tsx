export { DailyLogScreen as default } from "@/screens/health/daily-log/daily-log-screen";
