export { VetQueueScreen as default } from "@/screens/vet-queue/vet-queue-screen";
