export { TimelineScreen as default } from "@/screens/timeline/timeline-screen";
