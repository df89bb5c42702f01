export { TodayScreen as default } from "@/screens/reminders/today/today-screen";
