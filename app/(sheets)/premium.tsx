export { PremiumSheet as default } from "@/components/premium/premium-sheet";
