export { ItemMenuSheet as default } from "@/components/board-sheets/item-menu-sheet";
