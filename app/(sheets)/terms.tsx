export { TermsSheet as default } from "@/components/settings/article-sheets";
