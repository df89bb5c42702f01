export { ConsultHistoryScreen as default } from "@/screens/consult-history/consult-history-screen";
