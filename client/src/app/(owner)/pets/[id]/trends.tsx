export { TrendsScreen as default } from "@/screens/health/trends/trends-screen";
