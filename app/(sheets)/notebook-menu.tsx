export { NotebookMenuSheet as default } from "@/components/shelf/notebook-menu-sheet";
