export { EditReminderScreen as default } from "@/screens/reminder-form/reminder-screens";
