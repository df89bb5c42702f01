export { ConsultNoteScreen as default } from "@/screens/calls/note/consult-note-screen";
