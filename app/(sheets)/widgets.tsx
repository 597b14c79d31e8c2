export { WidgetsSheet as default } from "@/components/settings/article-sheets";
