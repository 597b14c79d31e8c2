export { ArrangeItemSheet as default } from "@/components/board-sheets/arrange-item-sheet";
