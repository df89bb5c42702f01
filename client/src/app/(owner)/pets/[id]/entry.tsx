export { EntryScreen as default } from "@/screens/health/entries/entry-screen";
