export { PrivacySheet as default } from "@/components/settings/article-sheets";
