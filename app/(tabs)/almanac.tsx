export { AlmanacScreen as default } from "@/components/almanac/almanac-screen";
