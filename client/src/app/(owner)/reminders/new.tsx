export { NewReminderScreen as default } from "@/screens/reminder-form/reminder-screens";
