export { MoveItemSheet as default } from "@/components/board-sheets/move-item-sheet";
