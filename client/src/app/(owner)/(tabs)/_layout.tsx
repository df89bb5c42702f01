export { OwnerTabs as default } from "@/navigation/role-tabs";
