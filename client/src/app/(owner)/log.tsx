export { DailyLogScreen as default } from "@/screens/daily-log/daily-log-screen";
