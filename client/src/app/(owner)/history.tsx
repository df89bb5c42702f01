export { ConsultHistoryScreen as default } from "@/screens/calls/history/consult-history-screen";
