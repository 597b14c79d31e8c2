export { PictureSheet as default } from "@/components/board-sheets/picture-sheet";
