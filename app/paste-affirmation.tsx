export { PasteAffirmationScreen as default } from "@/components/affirmations/paste-affirmation-screen";
