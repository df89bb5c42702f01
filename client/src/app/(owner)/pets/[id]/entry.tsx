export { EntryScreen as default } from "@/screens/entries/entry-screen";
