export { VetTabs as default } from "@/navigation/role-tabs";
