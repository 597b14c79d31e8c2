export { ReviewScreen as default } from "@/components/today/review-screen";
