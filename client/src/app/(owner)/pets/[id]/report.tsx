export { ReportScreen as default } from "@/screens/health/report/report-screen";
