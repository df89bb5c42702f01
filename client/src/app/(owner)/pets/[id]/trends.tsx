export { TrendsScreen as default } from "@/screens/trends/trends-screen";
