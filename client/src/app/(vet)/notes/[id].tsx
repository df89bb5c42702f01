export { ConsultNoteScreen as default } from "@/screens/consult-note/consult-note-screen";
