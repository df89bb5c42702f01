export { NewReminderScreen as default } from "@/screens/reminders/form/reminder-screens";
