export { DecorationSheet as default } from "@/components/board-sheets/decoration-sheet";
