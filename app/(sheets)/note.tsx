export { NoteSheet as default } from "@/components/board-sheets/note-sheet";
