export { AffirmationSheet as default } from "@/components/affirmations/affirmation-sheet";
