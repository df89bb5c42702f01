export { TimelineScreen as default } from "@/screens/health/timeline/timeline-screen";
