export { EditReminderScreen as default } from "@/screens/reminders/form/reminder-screens";
