export { NotebookTitleSheet as default } from "@/components/shelf/notebook-title-sheet";
