export { ConsultRequestScreen as default } from "@/screens/consult-request/consult-request-screen";
