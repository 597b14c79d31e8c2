export { BackgroundSheet as default } from "@/components/board-sheets/background-sheet";
