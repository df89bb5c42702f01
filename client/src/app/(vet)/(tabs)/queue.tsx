export { VetQueueScreen as default } from "@/screens/calls/queue/vet-queue-screen";
