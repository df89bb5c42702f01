export { RemindersScreen as default } from "@/screens/reminders/list/reminders-screen";
